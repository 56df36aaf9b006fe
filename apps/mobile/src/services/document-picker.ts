import { getDocumentAsync } from "expo-document-picker"

export interface PickedDocument {
  uri: string
  name: string
  size?: number
  mimeType?: string
}

export interface DocumentPicker {
  pickDocuments(options: { multiple: boolean }): Promise<PickedDocument[]>
}

export const deviceDocumentPicker: DocumentPicker = {
  pickDocuments: async (options) => (await getDocumentAsync(options)).assets ?? [],
}
