import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import jbig2Url from 'pdfjs-dist/wasm/jbig2.wasm?url';
import openJpegUrl from 'pdfjs-dist/wasm/openjpeg.wasm?url';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Document, Page, pdfjs} from 'react-pdf';
import classes from './PdfPages.module.css';

pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;

const DECODERS: Record<string, string> = {'jbig2.wasm': jbig2Url, 'openjpeg.wasm': openJpegUrl};

/** Scanned pages stay blank without these, and pdf.js can't find them under their built names. */
class BundledDecoders {
  async fetch({filename}: {filename: string}): Promise<Uint8Array> {
    const url = DECODERS[filename];
    if (!url) throw new Error(`${filename} isn't bundled.`);
    return new Uint8Array(await (await fetch(url)).arrayBuffer());
  }
}

const OPTIONS = {useWorkerFetch: false, BinaryDataFactory: BundledDecoders};
/** About 180 dots an inch on paper. */
const PAGE_PIXELS = 1400;

interface Props {
  uri: string;
  mostPages?: number;
  onDrawn?(): void;
  onError(error: unknown): void;
}

/** Draws one page at a time and keeps each as a picture: a handbook's canvases would fill the memory. */
const PdfPages = ({uri, mostPages = Infinity, onDrawn, onError}: Props): ReactNode => {
  const {t} = useTranslation('documents');
  const canvas = useRef<HTMLCanvasElement>(null);
  const [total, setTotal] = useState(0);
  const [pictures, setPictures] = useState<string[]>([]);
  const next = pictures.length + 1;
  const last = Math.min(total, mostPages);

  function keepPage(): void {
    if (!canvas.current) return;
    setPictures([...pictures, canvas.current.toDataURL('image/jpeg')]);
    if (next === last) onDrawn?.();
  }

  return (
    <Document
      file={uri}
      options={OPTIONS}
      suspense={false}
      loading={null}
      error={null}
      onLoadSuccess={({numPages}) => setTotal(numPages)}
      onLoadError={onError}
      onPassword={() => onError(new Error('The PDF needs a password.'))}>
      {pictures.map((picture, index) => (
        <img
          key={index}
          src={picture}
          alt={t('pdfPage', {page: index + 1, total})}
          className={classes.page}
        />
      ))}
      {next <= last && (
        <Page
          key={next}
          className={classes.easel}
          canvasRef={canvas}
          pageNumber={next}
          width={PAGE_PIXELS}
          devicePixelRatio={1}
          renderTextLayer={false}
          renderAnnotationLayer={false}
          onRenderSuccess={keepPage}
          onRenderError={onError}
          onLoadError={onError}
        />
      )}
    </Document>
  );
};

export default PdfPages;
