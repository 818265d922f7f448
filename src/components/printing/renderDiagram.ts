import { type Diagram, DIAGRAM_FONT_SIZE, DIAGRAM_WIDTH } from '../../domain/library/diagrams'
import { type Html, html } from '../../domain/printing/html'
import { type DiagramPath, listDiagramPaths } from '../library/listDiagramPaths'

export function renderDiagram(diagram: Diagram): Html {
  const labels = diagram.labels.map(
    ({ anchor, text, x, y }) =>
      html`<text text-anchor="${anchor ?? 'middle'}" x="${x}" y="${y}">${text}</text>`,
  )
  return html`<svg
    aria-label="${diagram.description}"
    class="diagram"
    font-size="${DIAGRAM_FONT_SIZE}"
    role="img"
    stroke-linejoin="round"
    viewBox="0 0 ${DIAGRAM_WIDTH} ${diagram.height}">
    ${listDiagramPaths(diagram).map(renderPath)}${labels}
  </svg>`
}

function renderPath(path: DiagramPath): Html {
  return html`<path
    d="${path.d}"
    fill="${path.fill}"
    stroke="${path.stroke}"
    stroke-dasharray="${path.strokeDasharray}"
    stroke-linecap="${path.strokeLinecap}"
    stroke-width="${path.strokeWidth}" />`
}
