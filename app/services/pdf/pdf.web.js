import { PAGE_POINTS } from '../../../core/history/pdf/layout.js';

export const PAGE_MARGIN_POINTS = PAGE_POINTS.margin;

const FRAME_ID = 'printed-document';

export const eraseSharedPdfs = () => document.getElementById(FRAME_ID)?.remove();

/** Opens the print dialog, from a frame: a new window would be blocked after a purchase. */
export async function sharePdf({ name, html }, signal) {
  eraseSharedPdfs();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.sandbox = 'allow-same-origin allow-modals';
  frame.style = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  if (signal.aborted) {
    frame.remove();
    return;
  }
  // The dialog suggests a file name from the outer page's title.
  const { title } = document;
  document.title = name;
  frame.contentWindow.print();
  document.title = title;
}
