import type { Media } from "@/data/entities/media";

import { formatTextElement } from "../xml/xml-writer";

const PHOTO_WIDTH_PX = 320;

// "$" is escaped because a viewer replaces `$[name]` in a description with the unescaped name.
const HTML_REPLACEMENTS: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", $: "&#36;", "\n": "<br>" };

function escapeHtml(text: string): string {
  return text.replace(/[&<>$\n]/g, (character) => HTML_REPLACEMENTS[character] ?? character);
}

function formatMediaLine({ type, fileUri }: Media): string {
  return type === "photo" ? `<img src="${fileUri}" width="${PHOTO_WIDTH_PX}">` : `<a href="${fileUri}">${fileUri}</a>`;
}

/** A balloon's HTML, with one line per text that is not empty and per media file. */
export function formatDescription(texts: readonly (string | null)[], media: readonly Media[] = []): string {
  const html =
    escapeHtml(texts.filter(Boolean).join("\n")) + media.map((item) => `<br>${formatMediaLine(item)}`).join("");
  return formatTextElement("description", html);
}
