import {createHash} from 'node:crypto';
import {isSignature, padPoint, pathOf} from '../../../domain/documents/signature';
import {hashOfPdf} from '../../../panel/pages/documents/readPdf';

describe('documents @comms', () => {
  test('an empty pad, taps and a slip are no signature', () => {
    const line = length => [
      {x: 0, y: 0},
      {x: length, y: 0},
    ];
    expect([[], [[{x: 1, y: 1}], [{x: 500, y: 200}]], [line(20)]].map(isSignature)).toEqual([
      false,
      false,
      false,
    ]);
    expect(isSignature([line(50), line(50)])).toBe(true);
  });

  test('a drawing is the same at any pad size, and stays on the pad', () => {
    const stroke = [
      {x: 150, y: 75},
      {x: 999, y: -20},
    ].map(touch => padPoint(touch, 300));
    expect(pathOf([stroke])).toBe('M300 150h0L600 0');
  });

  test('a PDF is hashed, and another file or one over 20 MB is refused', async () => {
    expect(await hashOfPdf(new Blob(['%PDF-1.7']))).toBe(
      createHash('sha256').update('%PDF-1.7').digest('hex'),
    );
    await expect(hashOfPdf(new Blob(['<html>']))).rejects.toThrow('documents:errors.notPdf');
    await expect(hashOfPdf(new Blob(['%PDF-', new Uint8Array(20 * 2 ** 20)]))).rejects.toThrow(
      'documents:errors.pdfTooLarge',
    );
  });
});
