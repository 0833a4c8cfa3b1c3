/* global document, NodeFilter, window */
import AxeBuilder from '@axe-core/playwright';

const AXE_TAGS = ['wcag2a', 'wcag2aa'];
// `undefined`, `NaN`, an unfilled placeholder, an id, or a camelCase code such as `overLimitPending`.
const RAW_TEXT_PATTERN =
  /\b(undefined|null|NaN)\b|\{\{|\[object|[\da-f]{8}-[\da-f]{4}-|\b[a-z]{2,}[A-Z]/;

/** Runs in the page. Every text, accessible name and placeholder. */
function listTexts() {
  const attributeTexts = ['aria-label', 'placeholder'].flatMap((name) =>
    [...document.querySelectorAll(`[${name}]`)].map((element) => element.getAttribute(name)),
  );
  return [...document.body.innerText.split('\n'), ...attributeTexts];
}

/** Runs in the page. The texts that reach past their own box, their card or the screen. */
function listOverflowingTexts() {
  const TOLERANCE_PX = 1;

  // Word by word, because a space may hang past the end of a line.
  function measureWords(textNode) {
    return [...textNode.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      return range.getBoundingClientRect();
    });
  }

  // An ellipsis and a horizontal scroll view hide text on purpose.
  function measureContainers(textNode) {
    const boxes = [];
    for (let element = textNode.parentElement; element; element = element.parentElement) {
      const { overflowX, textOverflow, borderRightWidth } = window.getComputedStyle(element);
      if (overflowX === 'auto' || textOverflow === 'ellipsis') {
        break;
      }
      const isOwnBox = element === textNode.parentElement;
      if (isOwnBox || overflowX === 'hidden' || borderRightWidth !== '0px') {
        boxes.push(element.getBoundingClientRect());
      }
    }
    return boxes;
  }

  function isOverflowing(textNode) {
    const words = measureWords(textNode);
    return measureContainers(textNode).some(({ left, right }) =>
      words.some((word) => word.left < left - TOLERANCE_PX || word.right > right + TOLERANCE_PX),
    );
  }

  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  const texts = [];
  while (walker.nextNode()) {
    const { currentNode } = walker;
    if (currentNode.parentElement.checkVisibility() && isOverflowing(currentNode)) {
      texts.push(currentNode.data);
    }
  }
  return texts;
}

async function listAxeViolations(page) {
  // Legacy mode audits in the page itself, in place of opening a second one for each audit.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(AXE_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

/** Describes each accessibility violation, raw value and overflow on the open screen. */
export async function listDefects(page, driver) {
  const rawTexts = (await page.evaluate(listTexts)).filter((text) => RAW_TEXT_PATTERN.test(text));
  return [
    ...(await listAxeViolations(page)),
    ...(await driver.listMissingKeys()).map((key) => `missing string: ${key}`),
    ...rawTexts.map((text) => `raw value: ${text}`),
    ...(await page.evaluate(listOverflowingTexts)).map((text) => `overflow: ${text}`),
  ];
}
