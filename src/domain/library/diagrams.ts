import content from '../../../content/diagrams.json'
import { parseScript } from './script'

/** The width of every diagram's coordinate system. */
export const DIAGRAM_WIDTH = 300
export const DIAGRAM_FONT_SIZE = 12

type DiagramColor = 'blue' | 'gold' | 'gray' | 'paper' | 'red'

export type Rope = {
  color: DiagramColor
  width: number
  /** SVG path data of the rope's center line. */
  path: string
  /** SVG path data of the segments that lie on top at a crossing. */
  overpasses: string
}

export type Diagram = {
  /** A script shows the diagram at the line "Diagram: NAME". */
  name: string
  /** The text alternative for screen readers. */
  description: string
  height: number
  shapes: { path: string; fill?: DiagramColor; isFold?: boolean }[]
  ropes: Rope[]
  labels: { x: number; y: number; text: string; anchor?: 'end' | 'start' }[]
}

export function findDiagram(name: string): Diagram | undefined {
  return (content as Diagram[]).find((diagram) => diagram.name === name)
}

export function listDiagrams(script: string): Diagram[] {
  return parseScript(script)
    .filter(({ type }) => type === 'diagram')
    .flatMap(({ text }) => findDiagram(text) ?? [])
}

/** Removes each line of `script` that names a diagram. A line with an unknown name is user text. */
export function removeDiagramLines(script: string): string {
  return script
    .split('\n')
    .filter((line) => listDiagrams(line).length === 0)
    .join('\n')
}
