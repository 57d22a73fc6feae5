import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { createTypesetter } from './typesetter.js';

const MARGIN = 50;
const WIDTH = 495;
const GAP = 26;

const BODY = { size: 9, color: '#0D1B1E' };
const MUTED = { ...BODY, color: '#565D6B' };
const SMALL = { ...MUTED, size: 7.5 };
const TOTAL = { ...BODY, size: 11, bold: true };
const TITLE = { size: 19, bold: true, color: '#235495' };
const HAIRLINE = '#C9CED6';

const toRight = (style) => ({ ...style, right: true });

/** Draws what `pageOf` gives on one A4 sheet, and answers its bytes. */
export default function render(page) {
  const info = { Title: page.title, Author: page.author, CreationDate: page.issuedAt };
  const doc = new PDFDocument({ size: 'A4', margin: 0, font: null, lang: 'fr', info });
  const setText = createTypesetter(doc);
  let y = MARGIN;

  /** Cells side by side, each `[width, lines, style]`, and then a gap. */
  function row(gap, ...cells) {
    let x = MARGIN;
    const bottoms = cells.map(([width, lines, style]) => {
      x += width;
      return setText([lines].flat(), { x: x - width, y, width, ...style });
    });
    y = Math.max(...bottoms) + gap;
  }
  function rule() {
    doc
      .moveTo(MARGIN, y)
      .lineTo(MARGIN + WIDTH, y)
      .lineWidth(0.5)
      .stroke(HAIRLINE);
    y += 10;
  }
  const itemRow = ([what, quantity, price], style) =>
    row(8, [365, what, style], [30, quantity, toRight(style)], [100, price, toRight(style)]);
  const totalRow = ([label, value], style) =>
    row(4, [395, label, toRight(style)], [100, value, toRight(style)]);
  const [seller, buyer] = page.parties;
  const partyRow = (gap, part, style) =>
    row(gap, [235, seller[part], style], [25, [], style], [235, buyer[part], style]);

  row(10, [WIDTH, page.title, TITLE]);
  for (const [label, value] of page.facts) row(0, [260, label, MUTED], [235, value, BODY]);
  y += GAP;
  partyRow(3, 'heading', { ...MUTED, bold: true });
  partyRow(GAP, 'lines', BODY);
  itemRow(page.headings, SMALL);
  rule();
  itemRow(page.item, BODY);
  rule();
  for (const line of page.totals) totalRow(line, BODY);
  totalRow(page.total, TOTAL);
  y += GAP;
  row(8, [WIDTH, page.payment, BODY]);
  row(0, [WIDTH, page.terms, SMALL]);

  doc.end();
  return buffer(doc);
}
