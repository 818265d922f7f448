import type { Html } from './html'

/** US Letter, in points. */
export const PAGE = { height: 792, margin: 43, width: 612 }

/** The width of a page and its surround in the preview, in CSS pixels. */
export const PREVIEW_WIDTH = 880

/**
 * Black on white, with borders instead of backgrounds, which iOS does not print. Pagination uses
 * only `break-inside` on blocks, because WebKit splits table rows and ignores `break-after: avoid`.
 */
export const STYLESHEET: Html = {
  markup: `<style>
@page {
  margin: ${PAGE.margin}pt;
  size: ${PAGE.width}pt ${PAGE.height}pt;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif }
}
* { box-sizing: border-box; margin: 0 }
html { -webkit-text-size-adjust: 100% }
body { color: black; font: 10.5pt/1.3 Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere }
@media screen {
  main {
    background: white;
    box-shadow: 0 2px 12px rgb(0 0 0 / 20%);
    margin: 32px auto;
    min-height: ${PAGE.height}pt;
    padding: ${PAGE.margin}pt;
    width: ${PAGE.width}pt;
  }
}
h1 { font-size: 23pt; line-height: 1.15; margin: 2pt 0 }
h2 { border-bottom: 1.5pt solid; font-size: 13pt; padding: 15pt 0 3pt }
h3 { font-size: 11pt; padding: 9pt 0 2pt }
h4 { font-size: inherit; font-style: italic; padding-top: 3pt }
ol, ul { padding-left: 14pt }
small { color: #333; font-size: 9pt }
.unbroken { break-inside: avoid }
.overline { font-weight: bold; letter-spacing: 0.06em; text-transform: uppercase }
.notice { border: 2pt solid; font-weight: bold; margin-top: 8pt; padding: 6pt 8pt }
.paragraph { padding-top: 6pt }
.multiline { white-space: pre-wrap }
.diagram { display: block; margin-top: 6pt; width: 240pt }
.row { border-bottom: 0.5pt solid #999; display: flex; gap: 7pt; padding: 2.5pt 0 }
.label { flex: none; font-weight: bold; width: 30% }
.value { flex: 1 }
.cell { border-left: 0.5pt solid #999; flex: 0.75; font-size: 8pt; margin-left: -7pt; padding: 2pt 1pt; text-align: center }
.figure { font-size: 17pt; font-weight: bold; min-height: 22pt }
.time { flex: none; font-weight: bold; width: 54pt }
.spot { align-items: center; min-height: 26pt }
.number { flex: none; width: 16pt }
.aside { max-width: 35%; text-align: right }
.nowrap { white-space: nowrap }
.blank { border-bottom: 0.75pt solid; padding: 5pt 0 17pt }
.columns { display: flex; justify-content: space-between }
.columns > * { width: 48% }
.checkbox { fill: none; flex: none; height: 13pt; stroke: black; width: 13pt }
.check-cell { align-items: center; display: flex; flex: none; font-size: 8pt; justify-content: center; text-align: center; width: 44pt }
.steps { font-size: 9.5pt }
.poster {
  align-items: center;
  border: 3pt solid;
  border-radius: 18pt;
  display: flex;
  flex-direction: column;
  font-size: 15pt;
  justify-content: center;
  min-height: 650pt;
  padding: 16pt;
  text-align: center;
}
.poster h1 { font-size: 40pt; margin: 6pt 0 }
.poster svg { height: 270pt; width: 270pt }
.poster ol { line-height: 1.6; margin: 14pt 0; padding-left: 22pt; text-align: left }
.poster small { font-size: 11pt }
.poster-steps { display: flex; gap: 16pt }
.bilingual { font-size: 13pt }
.bilingual h1 { font-size: 32pt; margin: 0 0 4pt }
.bilingual svg { height: 230pt; width: 230pt }
.bilingual ol { flex: 1; line-height: 1.35 }
.code { font: bold 38pt/1.2 Menlo, monospace; letter-spacing: 0.08em }
.year + .year { break-before: page }
@media screen { .year + .year { border-top: 1pt dashed; margin-top: ${PAGE.margin}pt; padding-top: ${PAGE.margin}pt } }
.year-header { align-items: center; display: flex; gap: 12pt; justify-content: space-between }
.year-header header { min-width: 0 }
.year-header header *, .year-columns p { overflow: hidden; text-overflow: ellipsis; white-space: nowrap }
.year-invite { flex: none; font-size: 8.5pt; font-weight: bold; text-align: center }
.year-invite svg { display: block; height: 84pt; margin: auto; width: 84pt }
.year-columns { display: flex; gap: 16pt; padding-top: 6pt }
.year-columns > div { flex: 1; min-width: 0 }
.year-columns h2 { border-bottom-width: 0.75pt; font-size: 1.1em; padding: 0.35em 0 0 }
.year-columns b { margin-right: 0.4em }
.year-date { display: inline-block; width: 4.2em }
</style>`,
}
