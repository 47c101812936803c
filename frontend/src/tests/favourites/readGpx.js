import { SaxesParser } from "saxes";

const element = ({ name, attributes }) => ({
  name,
  attributes,
  text: "",
  children: [],
  all(wanted) {
    return this.children.filter((child) => child.name === wanted);
  },
  textOf(wanted) {
    return this.all(wanted)[0]?.text ?? "";
  },
});

/** The root element, by a strict parser, which throws at anything that is not well-formed XML. */
export function readGpx(xml) {
  const open = [element({})];
  const parser = new SaxesParser();
  parser.on("opentag", (tag) => open.push(element(tag)));
  parser.on("text", (text) => (open.at(-1).text += text));
  parser.on("closetag", () => open.at(-2).children.push(open.pop()));
  parser.write(xml).close();
  return open[0].children[0];
}
