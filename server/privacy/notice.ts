import { FILE_KEPT_DAYS, REPLY_KEPT_HOURS } from "@twinleaf/core/limits";

export const NOTICE_LANGUAGES = ["en", "zh-Hans"] as const;
type NoticeLanguage = (typeof NOTICE_LANGUAGES)[number];

interface Notice {
  title: string;
  sections: [heading: string, ...paragraphs: string[]][];
}

const NOTICES: Record<NoticeLanguage, Notice> = {
  en: {
    title: "Twinleaf privacy notice",
    sections: [
      [
        "What is sent to our server",
        "Importing a PDF or Word document uploads the whole file. Translating a page sends its text and your glossary terms. Advanced and Visual modes add the end of the page before. Visual mode and text recognition send an image of the page.",
        "Exporting sends the text that you export, with your edits. Your glossary is copied to the server. Your study notes are never sent.",
        "Translation and recognition run on our own servers. Your documents go to no other company and train no model.",
      ],
      [
        "How long it is kept",
        `An uploaded file is kept until you delete the document, or until it has gone unused for ${FILE_KEPT_DAYS} days. If it is needed after that, the app uploads it again.`,
        `Translated and recognized text is kept for ${REPLY_KEPT_HOURS} hours, so that a retry is not charged twice. Photos, page images and exported files are not stored. The copy of your glossary is kept until you delete it.`,
        "Your account is a random id, with no name or email address. We keep its plan, and for each page charged the time, mode, units and a page label. Your network address is kept for a day after an account is made, to limit abuse. Our logs hold no document text, account id or network address.",
      ],
      [
        "Deleting your data",
        "In Settings, “Delete my data on the server” removes your uploaded files, the copy of your glossary and the stored text. Your plan and the record of units used remain, and so does everything on your device.",
      ],
      [
        "Accuracy",
        "Translation and recognition can be wrong. Check anything that matters against the original.",
      ],
    ],
  },
  "zh-Hans": {
    title: "双叶隐私声明",
    sections: [
      [
        "哪些内容会发送到我们的服务器",
        "导入 PDF 或 Word 文档时，会上传整个文件。翻译页面时，会发送该页文字和你的术语。高级模式和视觉模式还会发送上一页的结尾。视觉模式和文字识别会发送页面图像。",
        "导出时，会发送要导出的文字，包括你的修改。你的术语表会复制到服务器。你的学习笔记不会被发送。",
        "翻译和识别都在我们自己的服务器上完成。你的文档不会交给其他公司，也不会用于训练模型。",
      ],
      [
        "保存多久",
        `上传的文件会保存到你删除该文档，或连续 ${FILE_KEPT_DAYS} 天未使用为止。此后如有需要，应用会重新上传。`,
        `译文和识别出的文字保存 ${REPLY_KEPT_HOURS} 小时，以免重试时重复扣费。照片、页面图像和导出的文件不会被保存。术语表副本会保存到你删除为止。`,
        "你的账户只是一个随机编号，不含姓名或电子邮箱。我们会保存账户的套餐，以及每次扣费的时间、模式、用量和页面标识。为防止滥用，创建账户时的网络地址会保存一天。我们的日志不含文档内容、账户编号或网络地址。",
      ],
      [
        "删除你的数据",
        "在“设置”中选择“删除我在服务器上的数据”，即可删除已上传的文件、术语表副本和保存的文字。你的套餐、用量记录以及设备上的所有内容都会保留。",
      ],
      ["准确性", "翻译和识别结果可能有误，重要内容请对照原文核实。"],
    ],
  },
};

export function noticePage(language: NoticeLanguage): string {
  const { title, sections } = NOTICES[language];
  const body = sections.flatMap(([heading, ...paragraphs]) => [
    `<h2>${heading}</h2>`,
    ...paragraphs.map((paragraph) => `<p>${paragraph}</p>`),
  ]);
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title}</title>
<style>
  body { font: 1.0625rem/1.6 system-ui, sans-serif; max-width: 600px; margin: auto; padding: 24px }
  h1 { font-size: 1.75rem; line-height: 1.2 }
  h2 { font-size: 1.2rem; margin: 2em 0 0 }
</style>
<h1>${title}</h1>
${body.join("\n")}
</html>`;
}
