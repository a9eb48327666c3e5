title:
  fr: Réussir la pépinière
  text: Pépinière labʋ camɩyɛ
  status: draft
