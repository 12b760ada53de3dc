import { Parser } from "htmlparser2";

/** Names are kept without their prefix, which differs between writers. */
export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
}

export interface XmlParser {
  write(bytes: Uint8Array): void;
  /** To be asked for once all is written. */
  root(): XmlElement;
}

/**
 * Each child of a `body` is handed to `onBodyChild` and then forgotten, so that a long document is
 * never held whole.
 */
export function createXmlParser(onBodyChild?: (element: XmlElement) => void): XmlParser {
  const decoder = new TextDecoder();
  const open = [createElement("", {})];
  const parser = new Parser(
    {
      onopentag: (name, attributes) => open.push(createElement(name, attributes)),
      ontext: (text) => (open[open.length - 1].text += text),
      onclosetag() {
        const element = open.pop()!;
        const parent = open[open.length - 1];
        if (onBodyChild && parent.name === "body") onBodyChild(element);
        else parent.children.push(element);
      },
    },
    { xmlMode: true },
  );

  return {
    write: (bytes) => parser.write(decoder.decode(bytes, { stream: true })),
    root() {
      const [root] = open[0].children;
      if (!root) throw new Error("The XML is cut off.");
      return root;
    },
  };
}

function createElement(name: string, prefixed: Record<string, string>): XmlElement {
  const attributes: XmlElement["attributes"] = {};
  for (const key in prefixed) attributes[withoutPrefix(key)] = prefixed[key];
  return { name: withoutPrefix(name), attributes, children: [], text: "" };
}

function withoutPrefix(name: string): string {
  return name.slice(name.indexOf(":") + 1);
}

/** The element at the end of a path of child names. */
export function child(parent: XmlElement | undefined, ...path: string[]): XmlElement | undefined {
  let element = parent;
  for (const name of path) element = element?.children.find((each) => each.name === name);
  return element;
}

export function children(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter((element) => element.name === name) ?? [];
}

/** The outermost elements with one of the names, at any depth. */
export function descendants(parent: XmlElement | undefined, ...names: string[]): XmlElement[] {
  return (parent?.children ?? []).flatMap((element) =>
    names.includes(element.name) ? element : descendants(element, ...names),
  );
}

/** A property, which Word keeps in the `val` of an element. */
export function textAt(parent: XmlElement | undefined, ...path: string[]): string | undefined {
  return child(parent, ...path)?.attributes.val;
}

export function numberAt(parent: XmlElement | undefined, ...path: string[]): number | undefined {
  const value = parseInt(textAt(parent, ...path) ?? "");
  return value >= 0 ? value : undefined;
}

/** A switch is on where its element is there and does not say otherwise. */
export function switchAt(parent: XmlElement | undefined, ...path: string[]): boolean | undefined {
  const element = child(parent, ...path);
  return element && !["0", "false", "off"].includes(element.attributes.val ?? "");
}
