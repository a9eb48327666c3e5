language:
  fr: Bienvenue dans Nuku. Touchez votre langue. En haut, le français. Au milieu, l'éwé. En bas, le kabyè.
  text: Talɩ ɖeu Nuku taa. Tukina ña-kʋnʋŋ yɔɔ. Fransɩɩ wɛ ɛsɔdaa. Éwé wɛ hɛkʋ taa. Kabɩyɛ wɛ pɩ-tɛɛ.
  status: draft
packs:
  fr: Voici les cours. D'abord le riz, puis le cacao, puis les légumes. Touchez la flèche qui descend pour garder un cours dans le téléphone. Ensuite, il marche sans réseau. Pour finir, touchez le grand bouton vert clair, en bas.
  text: Kpɛlɩkʋʋ ndɩ ndɩ yɔ. Kajalaɣ lɛ mɔʋ, pʋwayɩ kookoo, nɛ pʋwayɩ ɖozi hatʋ. Tukina ñɩmɩyɛ nɖɩ ɖitiki yɔ ɖɩ-yɔɔ, nɛ ŋsɩɩ kpɛlɩkʋʋ kaŋgalaafu taa. Pʋwayɩ lɛ, pɩlakɩ tʋmɩyɛ paa réseau ɛfɛyɩ yɔ. Se ŋtɛzɩ lɛ, tukina pɩ-tɛɛ kʋtɔŋ sɔsɔʋ tɩŋ hatʋ tomnaɣ ñɩŋgʋ yɔɔ.
  status: draft
home:
  fr: Vous êtes à l'accueil. Touchez le grand bouton vert clair pour apprendre. Le bouton rouge montre les premiers secours.
  text: Ŋwɛ talɩ ɖeu takayɩhayʋʋ yɔɔ. Se ŋkpɛlɩkɩ lɛ, tukina kʋtɔŋ sɔsɔʋ tɩŋ hatʋ tomnaɣ ñɩŋgʋ yɔɔ. Kʋtɔŋ kɩsɛɛmʋʋ wɩlɩɣ kajalaɣ sɩnaʋ.
  status: draft
learn:
  fr: Voici vos cours. Touchez le grand bouton vert clair pour continuer, ou touchez une image pour choisir une leçon.
  text: Ñɛ-kpɛlɩkʋʋ ndɩ ndɩ yɔ. Se ŋwolo ɛsɩndaa lɛ, tukina kʋtɔŋ sɔsɔʋ tɩŋ hatʋ tomnaɣ ñɩŋgʋ yɔɔ. Yaa tukina kɩlɛmʋʋ yɔɔ nɛ ŋlɩzɩ leçon.
  status: draft
quizPassed:
  fr: Bravo, vous avez réussi ! Touchez le bouton vert clair, en bas, pour continuer. Touchez une image pour revoir une erreur.
  text: Ŋlabɩ camɩyɛ, ŋwaba ! Se ŋwolo ɛsɩndaa lɛ, tukina pɩ-tɛɛ kʋtɔŋ tɩŋ hatʋ tomnaɣ ñɩŋgʋ yɔɔ. Se ŋtasɩ yiɣduu cɔnaʋ lɛ, tukina kɩlɛmʋʋ yɔɔ.
  status: draft
quizFailed:
  fr: Ce n'est pas encore réussi. Touchez une image pour revoir une erreur. Puis touchez le bouton vert clair, en bas, pour recommencer.
  text: Ŋtawabɩta. Se ŋtasɩ yiɣduu cɔnaʋ lɛ, tukina kɩlɛmʋʋ yɔɔ. Pʋwayɩ lɛ, tukina pɩ-tɛɛ kʋtɔŋ tɩŋ hatʋ tomnaɣ ñɩŋgʋ yɔɔ nɛ ŋtasɩ paɣzʋʋ.
  status: draft
reviewDone:
  fr: La révision est finie. Touchez une image pour revoir une erreur, ou le bouton vert clair, en bas, pour continuer.
  text: Tɔm yɔɔ tɔzʋʋ tɛma. Se ŋtasɩ yiɣduu cɔnaʋ lɛ, tukina kɩlɛmʋʋ yɔɔ. Se ŋwolo ɛsɩndaa lɛ, tukina pɩ-tɛɛ kʋtɔŋ tɩŋ hatʋ tomnaɣ ñɩŋgʋ yɔɔ.
  status: draft
library:
  fr: Voici des vidéos et des documents. Touchez la flèche qui descend pour en garder un dans le téléphone. Puis touchez le bouton vert clair pour l'ouvrir.
  text: Video waa nɛ takayɩsɩ yɔ. Tukina ñɩmɩyɛ nɖɩ ɖitiki yɔ ɖɩ-yɔɔ, nɛ ŋsɩɩ kʋɖʋm kaŋgalaafu taa. Pʋwayɩ lɛ, tukina kʋtɔŋ tɩŋ hatʋ tomnaɣ ñɩŋgʋ yɔɔ nɛ ŋkuli-pʋ.
  status: draft
