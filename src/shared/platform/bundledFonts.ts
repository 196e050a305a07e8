/** The font files that ship in the app, for embedding in PDFs. */
export interface BundledFonts {
  /** `fontName` is a file name in assets/fonts, without its extension. */
  readBytes(fontName: string): Promise<Uint8Array>;
}
