/** Rewrites <mfenced> as <mrow>. Chromium lacks it and would omit the brackets and separators. */
export function expandMathFences(doc) {
  for (const fence of doc.querySelectorAll('mfenced')) {
    const createElement = (tagName, ...children) => {
      const element = doc.createElementNS(fence.namespaceURI, tagName);
      element.append(...children);
      return element;
    };
    const separators = [
      ...(fence.getAttribute('separators') ?? ',').replace(/\s/g, ''),
    ];
    const operands = [...fence.children].flatMap((operand, index) => {
      const separator = separators[index - 1] ?? separators.at(-1);
      return index > 0 && separator
        ? [createElement('mo', separator), operand]
        : [operand];
    });
    fence.replaceWith(
      createElement(
        'mrow',
        createElement('mo', fence.getAttribute('open') ?? '('),
        ...operands,
        createElement('mo', fence.getAttribute('close') ?? ')'),
      ),
    );
  }
}
