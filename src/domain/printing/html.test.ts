import { html } from './html'

test('escapes interpolated text', () => {
  expect(html`${'<b> & "quoted"'}`.markup).toBe('&lt;b&gt; &amp; &quot;quoted&quot;')
})

test('escapes a nested template only once', () => {
  expect(html`${[html`<b>${'&'}</b>`, '&']}`.markup).toBe('<b>&amp;</b>&amp;')
})

test('prints zero, but not false or undefined', () => {
  expect(html`${[0, false, undefined]}`.markup).toBe('0')
})
