from pypdfium2 import PdfDocument, PdfImage


class ParsedPdf:
    def __init__(self, content):
        self.content = content
        self.pages = list(PdfDocument(content))
        self.page_texts = [
            " ".join(page.get_textpage().get_text_range().split()) for page in self.pages
        ]
        self.text = " ".join(self.page_texts)

    def find_texts(self, *texts):
        """Return those of `texts` that the document contains, in the document's order."""
        return sorted((text for text in texts if text in self.text), key=self.text.index)

    def list_image_sizes(self):
        """Tests tell photos apart by their pixel sizes."""
        objects = [item for page in self.pages for item in page.get_objects()]
        return [item.get_px_size() for item in objects if isinstance(item, PdfImage)]


def download_pdf(client, path, **params):
    return ParsedPdf(client.get(path, params=params).raise_for_status().content)
