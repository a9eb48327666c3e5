title:
  fr: Les maladies du riz
  text: Mɔʋ kʋdɔmɩŋ
  status: draft
