import { useState } from 'react';
import { buildFileName, MIME_TYPES } from '../../domain/export/fileNames';
import type { PrintDocument } from '../../domain/print/printDocument';
import { serializeHtml } from '../../domain/print/serializeHtml';
import { normalizeText } from '../../domain/print/textLayout';
import type { AppServices } from '../../services/AppServices';
import type { ExportedFile } from '../../services/device/fileExporter';
import { showErrorToast, showToast } from '../common/toasts';
import { useBusyTask } from '../common/useBusyTask';
import { useServices } from '../common/useSession';

/** `print` applies only to a PDF. */
export type DeliveryMethod = 'share' | 'email' | 'print';

/** `title` names the file and is the subject of an email. */
export type FileContent =
  { title: string; format: 'pdf'; document: PrintDocument } | { title: string; format: 'csv' | 'json'; text: string };

export interface FileDelivery {
  /** The method that is in progress, if any. */
  activeMethod: DeliveryMethod | null;
  /** Shows progress, writes the result of `createContent` to a file and opens the system dialog of `method`. */
  deliverFile: (method: DeliveryMethod, createContent: () => FileContent) => Promise<void>;
}

const WRITE_ERROR_MESSAGE = "Couldn't create the file. Check that your device has free space, then try again.";
const DIALOG_ERROR_MESSAGES: Record<DeliveryMethod, string> = {
  share: "Couldn't share the file. Try again.",
  email: "Couldn't start the email. Try again.",
  print: "Couldn't print. Try again, or share the PDF and print it from another app.",
};

function writeFile({ fileExporter, system }: AppServices, content: FileContent): Promise<ExportedFile> {
  const fileName = buildFileName(content.title, content.format, system.getTime());
  return content.format === 'pdf'
    ? fileExporter.writePdfFile(fileName, serializeHtml(content.document), content.document.format)
    : fileExporter.writeTextFile(fileName, MIME_TYPES[content.format], content.text);
}

async function openSystemDialog(
  { fileExporter, mailComposer }: AppServices,
  method: DeliveryMethod,
  content: FileContent,
  file: ExportedFile,
): Promise<void> {
  if (method === 'print' && content.format === 'pdf') {
    return fileExporter.printFile(file, content.document.format.orientation);
  }
  if (method === 'email') {
    if (await mailComposer.composeMail({ subject: normalizeText(content.title), attachment: file })) return;
    showToast('No mail account is set up. Choose another way to send it.');
  }
  return fileExporter.shareFile(file);
}

/** Shows no confirmation, because the system dialogs do not report reliably whether the user canceled. */
export function useFileDelivery(): FileDelivery {
  const services = useServices();
  const { isBusy, runTask } = useBusyTask();
  const [lastMethod, setLastMethod] = useState<DeliveryMethod | null>(null);

  async function deliverFile(method: DeliveryMethod, createContent: () => FileContent): Promise<void> {
    if (isBusy) return;
    setLastMethod(method);
    await runTask(async () => {
      let file: ExportedFile | undefined;
      try {
        const content = createContent();
        file = await writeFile(services, content);
        await openSystemDialog(services, method, content, file);
      } catch (error) {
        services.system.logError(`File delivery with method "${method}" failed`, error);
        showErrorToast(file ? DIALOG_ERROR_MESSAGES[method] : WRITE_ERROR_MESSAGE);
      }
    });
  }

  return { activeMethod: isBusy ? lastMethod : null, deliverFile };
}
