title:
  fr: Choisir le terrain
  text: Tɛtʋ lɩzʋʋ
  status: draft
