import { Dimensions, type TextProps } from "react-native";

// react-native-web gives this attribute to every outermost Text.
const TEXT_SELECTOR = '[dir="auto"], input, textarea';
const SCALED_ATTRIBUTE = "data-scaled-text";

/** The part of React's internal node that leads from an element to the props of the components that rendered it. */
interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** react-native-web drops the scaling props, so they are read from the components between `element` and its parent. */
function getElementScale(element: HTMLElement, textScale: number): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"));
  const elementFiber = fiberKey === undefined ? null : (Reflect.get(element, fiberKey) as Fiber);
  for (let fiber = elementFiber?.return; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return Math.min(textScale, maxFontSizeMultiplier);
  }
  return textScale;
}

function scaleText(textElement: HTMLElement, textScale: number): void {
  const scale = getElementScale(textElement, textScale);
  const elements = [textElement, ...textElement.querySelectorAll("span")];
  // Nested text inherits its size, so all of it is measured unscaled before any of it is scaled.
  for (const element of elements) element.removeAttribute(SCALED_ATTRIBUTE);
  for (const element of elements) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.setProperty("--font-size", `${parseFloat(fontSize) * scale}px`);
    element.style.setProperty(
      "--line-height",
      lineHeight === "normal" ? "normal" : `${parseFloat(lineHeight) * scale}px`,
    );
  }
  for (const element of elements) element.setAttribute(SCALED_ATTRIBUTE, "");
}

function findAffectedTexts({ target, addedNodes }: MutationRecord): HTMLElement[] {
  const addedElements = [...addedNodes].filter((node) => node instanceof HTMLElement);
  const changedElements = target instanceof HTMLElement ? [target, ...addedElements] : addedElements;
  return [
    ...changedElements.flatMap((element) => element.closest<HTMLElement>(TEXT_SELECTOR) ?? []),
    ...addedElements.flatMap((element) => [...element.querySelectorAll<HTMLElement>(TEXT_SELECTOR)]),
  ];
}

/** Applies a phone's text size setting, which react-native-web does not have. Call it before the first render. */
export function simulateTextScale(textScale: number): void {
  // Layouts that adapt to large text read this value. Each resize replaces the object that holds it.
  const setFontScale = () => void (Dimensions.get("window").fontScale = textScale);
  setFontScale();
  Dimensions.addEventListener("change", setFontScale);

  new MutationObserver((records) => {
    for (const textElement of new Set(records.flatMap(findAffectedTexts))) scaleText(textElement, textScale);
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ["class"] });
}
