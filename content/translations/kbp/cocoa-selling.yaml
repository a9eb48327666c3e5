title:
  fr: Bien vendre et faire ses comptes
  text: Pɛdʋʋ camɩyɛ nɛ liidiye kalʋʋ
  status: draft
