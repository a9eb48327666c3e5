title:
  fr: Le cacao
  text: Kookoo
  status: draft
summary:
  fr: Plantez, soignez vos cacaoyers et vendez un cacao de qualité.
  text: Sɔ kookoo tɩŋ, cɔna ɩ-yɔɔ, nɛ ŋpɛɖɩ kookoo kɩbaŋgʋ.
  status: draft
module.cocoa-create:
  fr: Créer sa cacaoyère
  text: Kookoo hayɩm paɣzʋʋ
  status: draft
module.cocoa-tend:
  fr: Entretenir sa cacaoyère
  text: Kookoo hayɩm yɔɔ cɔnʋʋ
  status: draft
module.cocoa-protect:
  fr: Protéger ses arbres et sa famille
  text: Ña-tɩŋ nɛ ñɔ-hɔʋ yɔɔ kandʋʋ
  status: draft
module.cocoa-earn:
  fr: Récolter et bien vendre
  text: Kʋmtʋ nɛ pɛdʋʋ camɩyɛ
  status: draft
