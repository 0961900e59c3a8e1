export interface TextReader {
  recognize(imageUri: string): Promise<{ text: string }>;
}
