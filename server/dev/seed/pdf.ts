interface PdfPage {
  issuer: string;
  heading: string;
  lines: string[];
}

function drawText(font: string, size: number, y: number, text: string): string {
  const literal = text.replaceAll('’', "'").replace(/[\\()]/g, '\\$&');
  return `BT /${font} ${size} Tf 56 ${y} Td (${literal}) Tj ET`;
}

function describeFont(name: string): string {
  return `<< /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding /WinAnsiEncoding >>`;
}

/** Returns a PDF of one A4 page. The text must be Latin-1 and is not wrapped. */
export function renderPdf({ issuer, heading, lines }: PdfPage): Buffer {
  const content = [
    '0.11 0.2 0.36 rg 0 762 595 80 re f 1 g',
    drawText('Bold', 16, 796, issuer),
    '0.1 g',
    drawText('Bold', 26, 696, heading),
    ...lines.map((line, index) =>
      drawText('Regular', 13, 650 - index * 22, line),
    ),
    '0.4 g',
    drawText('Regular', 10, 56, 'Sample document. All details are invented.'),
  ].join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /Regular 5 0 R /Bold 6 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    describeFont('Helvetica'),
    describeFont('Helvetica-Bold'),
  ];

  const entryCount = objects.length + 1;
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, 'latin1');
}
