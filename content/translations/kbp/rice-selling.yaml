title:
  fr: Étuver, vendre et compter
  text: Étuvage, pɛdʋʋ nɛ liidiye kalʋʋ
  status: draft
