import {Mutex} from 'async-mutex';
import {toByteArray} from 'base64-js';
import {AppError} from '../../domain/AppError';
import {throwIfAborted} from '../cancellation';
import {getParentDirectory} from '../paths';
import {assertFreeSpace, writeWithFreeSpace} from '../storageSpace';

const PDF_END_MARKER = '%%EOF';
// The marker may be followed by a line break.
const TAIL_BYTE_COUNT = 16;

/** Returns `writePdf({html, targetPath, signal})`, which resolves the file's size. */
export function createPdfWriter({fileSystem, pdf}) {
  // The adapter rejects a call while another one runs.
  const printLock = new Mutex();

  async function isCompletePdf(path) {
    if (!(await fileSystem.exists(path))) {
      return false;
    }
    const tail = toByteArray(
      await fileSystem.readFileTail(path, TAIL_BYTE_COUNT),
    );
    return String.fromCharCode(...tail).includes(PDF_END_MARKER);
  }

  async function printToPath({html, targetPath, signal}) {
    throwIfAborted(signal);
    const printedPath = await pdf.createPdf(html);
    try {
      throwIfAborted(signal);
      // iOS can resolve after a failed write, which a full disk also causes.
      if (!(await isCompletePdf(printedPath))) {
        await assertFreeSpace(fileSystem, html.length);
        throw new AppError('pdf_failed', {printedPath});
      }
      await fileSystem.makeDirectory(getParentDirectory(targetPath));
      await fileSystem.deletePath(targetPath);
      await fileSystem.moveFile(printedPath, targetPath);
      return await fileSystem.getFileSize(targetPath);
    } finally {
      await fileSystem.deletePath(printedPath);
    }
  }

  // Photos make up both files, so the HTML's length estimates the PDF's size.
  return request =>
    printLock.runExclusive(() =>
      writeWithFreeSpace(fileSystem, request.html.length, () =>
        printToPath(request),
      ),
    );
}
