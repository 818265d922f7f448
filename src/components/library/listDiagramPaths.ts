import type { Diagram, Rope } from '../../domain/library/diagrams'
import { DIAGRAM_COLORS } from '../../global/theme/diagramColors'

const ROPE_OUTLINE_WIDTH = 1.5

export type DiagramPath = {
  d: string
  fill: string
  stroke: string
  strokeDasharray: string
  strokeLinecap: 'butt' | 'round'
  strokeWidth: number
}

const OUTLINE: Omit<DiagramPath, 'd'> = {
  fill: 'none',
  stroke: DIAGRAM_COLORS.outline,
  strokeDasharray: 'none',
  strokeLinecap: 'butt',
  strokeWidth: 1,
}

/** Returns the attributes of a diagram's SVG paths, in painting order. */
export function listDiagramPaths({ ropes, shapes }: Diagram): DiagramPath[] {
  return [
    ...shapes.map(({ fill, isFold, path }) => ({
      ...OUTLINE,
      d: path,
      fill: fill ? DIAGRAM_COLORS[fill] : 'none',
      strokeDasharray: isFold ? '4 3' : 'none',
    })),
    ...ropes.flatMap((rope) => listRopePaths(rope, rope.path, 'round')),
    ...ropes.flatMap((rope) => listRopePaths(rope, rope.overpasses, 'butt')),
  ]
}

function listRopePaths(
  { color, width }: Rope,
  path: string,
  outlineCap: DiagramPath['strokeLinecap'],
): DiagramPath[] {
  const line = { ...OUTLINE, d: path }
  return [
    { ...line, strokeLinecap: outlineCap, strokeWidth: width + 2 * ROPE_OUTLINE_WIDTH },
    { ...line, stroke: DIAGRAM_COLORS[color], strokeLinecap: 'round', strokeWidth: width },
  ]
}
