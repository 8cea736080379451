import { getDocument, GlobalWorkerOptions, type PDFDocumentProxy } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { ImportError } from '../../src/lib/import/ImportError';
import { getLongEdgePx } from '../../src/lib/import/sizes';
import { createCanvasContext } from '../canvas';

GlobalWorkerOptions.workerSrc = workerUrl;

async function readDocument<Result>(
  file: Blob,
  read: (pdf: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const loadingTask = getDocument({ data: await file.arrayBuffer() });
  try {
    return await read(await loadingTask.promise);
  } catch (error) {
    throw error instanceof Error && error.name === 'PasswordException'
      ? new ImportError('passwordProtected', error.message)
      : error;
  } finally {
    await loadingTask.destroy();
  }
}

export function readPageCount(file: Blob): Promise<number> {
  return readDocument(file, async pdf => pdf.numPages);
}

export function renderPage(
  file: Blob,
  pageIndex: number,
  longEdgePx: number,
): Promise<OffscreenCanvas> {
  return readDocument(file, async pdf => {
    const page = await pdf.getPage(pageIndex + 1);
    const scale = longEdgePx / getLongEdgePx(page.getViewport({ scale: 1 }));
    const viewport = page.getViewport({ scale });
    const context = createCanvasContext(Math.round(viewport.width), Math.round(viewport.height));
    // pdf.js accepts an offscreen context, although its types name only the on-screen one.
    const canvasContext = context as unknown as CanvasRenderingContext2D;
    await page.render({ canvasContext, viewport }).promise;
    return context.canvas;
  });
}
