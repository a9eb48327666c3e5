title:
  fr: Récolter et battre
  text: Mɔʋ kʋmtʋ nɛ kɩ-mabʋ
  status: draft
