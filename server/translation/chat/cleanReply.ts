/** Some templates open the reasoning themselves, so that the reply holds only its end tag. */
const REASONING = /^[\s\S]*<\/think(ing)?>/i;
const UNFINISHED_REASONING = /<think(ing)?>/i;
const CODE_FENCE = /^```\w*\n([\s\S]*?)\n?```$/;
/** A first line such as "Here is the translation:". */
const INTRODUCTION = /^.{0,120}[:：]\**\n+/;
const LABEL = /^\**(translation|译文|翻译|譯文|翻譯)\** ?[:：]\** */i;

/** The translation in a model's reply, on one line; empty where it cannot be told from remarks. */
export function cleanReply(reply: string, source: string): string {
  const answer = reply.replace(REASONING, "").trim();
  if (UNFINISHED_REASONING.test(answer)) return "";
  const unfenced = answer.replace(CODE_FENCE, "$1");
  // A colon of the source's own may look just like the end of an introduction.
  const text = /[:：]/.test(source)
    ? unfenced
    : unfenced.replace(INTRODUCTION, "").replace(LABEL, "");
  // The source is one paragraph, so a second one is the model's own.
  return /\n\s*\n/.test(text) ? "" : text.replace(/\s*\n\s*/g, " ");
}
