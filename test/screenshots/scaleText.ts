import type { TextProps } from 'react-native'

type Fiber = { memoizedProps: TextProps | null; return: Fiber; type: unknown }

/**
 * Runs in the page. Sizes its text as a phone does at `fontScale`, which react-native-web does not
 * implement. Sizes are applied as animations, so the styles that React owns are not modified.
 */
export function scaleText(fontScale: number) {
  const ANIMATION_ID = 'fontScale'

  /** react-native-web omits the scaling props from the DOM, so they are read from React's tree. */
  function readTextProps(element: Element): TextProps {
    const [, hostFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))!
    const props = {}
    for (
      let fiber: Fiber = hostFiber.return;
      typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      Object.assign(props, { ...fiber.memoizedProps, ...props })
    }
    return props
  }

  function applyScale(element: Element, scale: number) {
    const { fontSize, lineHeight } = baseStyles.get(element)!
    element.animate(
      {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
      },
      { fill: 'forwards', id: ANIMATION_ID },
    )
  }

  for (const animation of document.getAnimations().filter(({ id }) => id === ANIMATION_ID)) {
    animation.cancel()
  }
  if (fontScale === 1) {
    return
  }
  const elements = [...document.querySelectorAll('#root :is([dir="auto"], [dir="auto"] *)')].filter(
    (element) => element instanceof HTMLElement,
  )
  const baseStyles = new Map(
    elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element)
      return [element as Element, { fontSize, lineHeight }]
    }),
  )
  for (const element of elements) {
    const { adjustsFontSizeToFit, allowFontScaling, maxFontSizeMultiplier } = readTextProps(element)
    const maxScale = allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? Infinity)
    const scale = Math.min(fontScale, maxScale)
    applyScale(element, scale)
    if (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
      applyScale(element, (scale * (element.clientWidth - 4)) / element.scrollWidth)
    }
  }
}
