/**
 * Stands in for a phone's text size of 200%, and resolves to how many more texts it found. As there,
 * titles grow less, and icons, tabs and the map keep their size. The app's `fontScale` stays 1.
 */
export const doubleText = (page) =>
  page.evaluate(() => {
    const unscaled = "[data-doubled], [role=tab] *, .leaflet-container *";
    const isGlyph = (text) => text.closest("[aria-hidden]") && [...text.textContent].length === 1;
    const sizes = [...document.querySelectorAll("#root *, [aria-modal] *")]
      .filter((element) => element.matches("input, textarea") || hasOwnText(element))
      .filter((text) => !text.matches(unscaled) && !isGlyph(text))
      .map((text) => [text, getComputedStyle(text).fontSize, getComputedStyle(text).lineHeight]);
    for (const [text, fontSize, lineHeight] of sizes) {
      text.dataset.doubled = "";
      const scale = { "30px": 1.3, "22px": 1.6 }[fontSize] ?? 2;
      text.style.fontSize = `calc(${scale} * ${fontSize})`;
      text.style.lineHeight = `calc(${scale} * ${lineHeight})`;
    }
    return sizes.length;

    function hasOwnText({ childNodes }) {
      return [...childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    }
  });

/** Says of each text on the screen, or in the topmost dialog, that does not fit, how it fails to. */
export const findMisfits = (page) =>
  page.evaluate(() => {
    // In the scripts that part words with spaces.
    const WORD = /[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Arabic}\p{M}]{2,}/gu;
    const pen = document.createElement("canvas").getContext("2d");

    function linesOf(node, from = 0, to = node.length) {
      const range = new Range();
      range.setStart(node, from);
      range.setEnd(node, to);
      return [...range.getClientRects()].filter(({ width }) => width > 0);
    }

    const isBroken = (node, { index, 0: word }) =>
      new Set(linesOf(node, index, index + word.length).map(({ top }) => top)).size > 1;

    /** Goes up through the boxes around a text. Beyond one that scrolls, it may be anywhere. */
    function overflowOf(node) {
      const words = [...node.data.matchAll(/\S+/g)].flatMap(({ index, 0: word }) =>
        linesOf(node, index, index + word.length),
      );
      let [across, down] = [true, true];
      for (let box = node.parentElement; box !== document.body; box = box.parentElement) {
        const style = getComputedStyle(box);
        const { left, right, top, bottom, height } = box.getBoundingClientRect();
        across &&= !/auto|scroll/.test(style.overflowX);
        down &&= !/auto|scroll/.test(style.overflowY);
        // A font's own height can be more than its line's.
        const isOutside = (word) =>
          (across && (word.left < left - 1 || word.right > right + 1)) ||
          (down && Math.max(top - word.top, word.bottom - bottom) > word.height / 4);
        if (height > 0 && words.some(isOutside)) {
          if (style.textOverflow === "ellipsis") return "ends in an ellipsis";
          return style.overflowX === "visible" ? "spills out of its box" : "is clipped";
        }
      }
      const isOffScreen = ({ left, right }) => left < -1 || right > innerWidth + 1;
      return across && words.some(isOffScreen) && "runs off the screen";
    }

    function faultOf(node) {
      const broken = [...node.data.matchAll(WORD)].find((word) => isBroken(node, word));
      return broken ? `breaks inside "${broken[0]}"` : overflowOf(node);
    }

    function hidesPlaceholder(input) {
      const { font, paddingLeft, paddingRight } = getComputedStyle(input);
      const room = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
      return Object.assign(pen, { font }).measureText(input.placeholder).width > room + 1;
    }

    function faultsIn(element) {
      if (element.matches("input:placeholder-shown")) {
        return [[element.placeholder, hidesPlaceholder(element) && "is clipped"]];
      }
      return [...element.childNodes]
        .filter((node) => node.nodeType === Node.TEXT_NODE && /[\p{L}\p{N}]/u.test(node.data))
        .map((node) => [node.data, faultOf(node)]);
    }

    const front = [...document.querySelectorAll("#root, [aria-modal]")].at(-1);
    const faults = [...front.querySelectorAll(":not(.leaflet-container *)")]
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .flatMap(faultsIn)
      .filter(([, fault]) => fault)
      .map(([text, fault]) => `"${text.trim().slice(0, 60)}" ${fault}`);
    return [...new Set(faults)];
  });
