import type { Dialogs } from "@/services/dialogs";

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  style: string,
  text = "",
): HTMLElementTagNameMap[Tag] {
  const created = document.createElement(tag);
  created.style.cssText = style;
  created.textContent = text;
  return created;
}

/** `Alert.alert` does nothing in a browser. */
export const browserDialogs: Dialogs = {
  ask: ({ title, message, cancelLabel, answers }) =>
    new Promise((resolve) => {
      const dialog = element(
        "dialog",
        "width: 260px; border: 0; border-radius: 14px; font: 14px system-ui",
      );
      dialog.role = "alertdialog";
      const buttons = [...answers, { id: "", label: cancelLabel }].map(({ id, label }) => {
        const button = element("button", "width: 100%; height: 44px; margin-top: 4px", label);
        button.onclick = () => dialog.close(id);
        return button;
      });
      dialog.onclose = () => {
        dialog.remove();
        resolve(answers.find(({ id }) => id === dialog.returnValue)?.id ?? null);
      };
      dialog.append(
        element("h3", "margin: 0", title),
        element("p", "white-space: pre-line", message),
        ...buttons,
      );
      document.body.append(dialog);
      dialog.showModal();
    }),
};
