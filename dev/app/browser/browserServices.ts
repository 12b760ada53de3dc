import { createPhoneServices } from "@/services/phoneServices";
import type { Services } from "@/services/services";
import type { SharedFile } from "@/services/sharing";
import { browserDialogs } from "./browserDialogs";
import { browserFiles } from "./browserFiles";

async function download({ name, type, content }: SharedFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content as BlobPart]));
  link.download = `${name}.${type}`;
  link.click();
}

function setAppearance(appearance: string): void {
  document.documentElement.style.colorScheme = appearance === "system" ? "light dark" : appearance;
}

/** The phone's services, with stand-ins for those that a browser lacks. */
export function createBrowserServices(serverUrl: string): Services {
  const phone = createPhoneServices(serverUrl, browserFiles);
  return {
    ...phone,
    dialogs: browserDialogs,
    sharing: { share: download },
    system: { ...phone.system, setAppearance, setKeepAwake() {} },
  };
}
