title:
  fr: La pépinière
  text: Mɔʋ pépinière
  status: draft
