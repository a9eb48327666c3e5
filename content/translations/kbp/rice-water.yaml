title:
  fr: Gérer l'eau
  text: Lɩm yɔɔ cɔnʋʋ
  status: draft
