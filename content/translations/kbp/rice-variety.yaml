title:
  fr: Choisir sa variété
  text: Mɔʋ variété lɩzʋʋ
  status: draft
