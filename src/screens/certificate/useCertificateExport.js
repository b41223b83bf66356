import { TEXT_FONT_ASSETS } from '../../constants/fonts';
import { useServices } from '../../context/services';
import { MODULES } from '../../curriculum/outline';
import { createCertificateHtml, PAGE_SIZE } from '../../domain/certificate/certificateHtml';
import { useCollection } from '../../hooks/useCollection';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { certificateModel } from '../../storage/models/certificate';

const SHARE_OPTIONS = {
  mimeType: 'application/pdf',
  UTI: 'com.adobe.pdf',
  dialogTitle: 'Share your certificate',
};

const getErrorMessage = () => "We couldn't make your PDF. Free up some space and try again.";

async function readFonts(pdf) {
  const entries = Object.entries(TEXT_FONT_ASSETS).map(async ([family, asset]) => [
    family,
    await pdf.readAssetBase64(asset),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Returns `{ shareAction, printAction }`. Each stores `certificate`, then makes its PDF. */
export function useCertificateExport(certificate) {
  const { pdf, share } = useServices();
  const collection = useCollection(certificateModel);

  async function createPdf() {
    // Storing comes first, so that a PDF never carries an ID that the app could forget.
    await collection.update(() => certificate);
    const moduleTitles = MODULES.map((module) => module.title);
    const html = createCertificateHtml({
      certificate,
      moduleTitles,
      fontsBase64: await readFonts(pdf),
    });
    return pdf.createFile({ html, pageSize: PAGE_SIZE, fileName: certificate.pdfPath });
  }

  return {
    shareAction: useAsyncAction(
      async () => share.shareFile(await createPdf(), SHARE_OPTIONS),
      getErrorMessage
    ),
    printAction: useAsyncAction(
      async () => pdf.printLandscapeFile(await createPdf()),
      getErrorMessage
    ),
  };
}
