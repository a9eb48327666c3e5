title:
  fr: Choisir les semences
  text: Ɖomasɩ lɩzʋʋ
  status: draft
