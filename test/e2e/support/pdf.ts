/** The text of each page of a PDF. */
export async function pdfPages(pdf: Uint8Array): Promise<string[]> {
  const { extractText } = await import('unpdf');
  // The reader takes over the bytes that it is given, and refuses a Node buffer.
  const { text } = await extractText(new Uint8Array(pdf));
  return text;
}
