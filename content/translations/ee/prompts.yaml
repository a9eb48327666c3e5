language:
  fr: Bienvenue dans Nuku. Touchez votre langue. En haut, le français. Au milieu, l'éwé. En bas, le kabyè.
  text: Woezɔ̃ ɖe Nuku me. Ka asi wò gbegbɔgblɔ ŋu. Fransegbe le etame. Eʋegbe le titina. Kabyègbe le ete.
  status: draft
packs:
  fr: Voici les cours. D'abord le riz, puis le cacao, puis les légumes. Touchez la flèche qui descend pour garder un cours dans le téléphone. Ensuite, il marche sans réseau. Pour finir, touchez le grand bouton vert clair, en bas.
  text: Nusɔsrɔ̃awoe nye esi. Mɔlu le gbã, emegbe koko, emegbe amagbewo. Ka asi aŋutrɔ si trɔ ta ɖe anyi la ŋu be nàdzra nusɔsrɔ̃ aɖe ɖo ɖe kaƒomɔa me. Emegbe la, awɔ dɔ ne réseau meli o gɔ̃ hã. Ne èwu enu la, ka asi bouton gã gbemu kɔkɔe si le ete la ŋu.
  status: draft
home:
  fr: Vous êtes à l'accueil. Touchez le grand bouton vert clair pour apprendre. Le bouton rouge montre les premiers secours.
  text: Èle aƒeme. Ka asi bouton gã si le gbemu kɔkɔe la ŋu be nàsrɔ̃ nu. Bouton dzĩa fiaa kpekpeɖeŋu gbãtɔ.
  status: draft
learn:
  fr: Voici vos cours. Touchez le grand bouton vert clair pour continuer, ou touchez une image pour choisir une leçon.
  text: Wò nusɔsrɔ̃woe nye esi. Ka asi bouton gã si le gbemu kɔkɔe la ŋu be nàyi edzi, alo ka asi nɔnɔmetata aɖe ŋu be nàtia nufiafia aɖe.
  status: draft
quizPassed:
  fr: Bravo, vous avez réussi ! Touchez le bouton vert clair, en bas, pour continuer. Touchez une image pour revoir une erreur.
  text: Èwɔe nyuie, èdze edzi! Ka asi bouton gbemu kɔkɔe si le ete la ŋu be nàyi edzi. Ka asi nɔnɔmetata aɖe ŋu be nàgakpɔ vodada aɖe.
  status: draft
quizFailed:
  fr: Ce n'est pas encore réussi. Touchez une image pour revoir une erreur. Puis touchez le bouton vert clair, en bas, pour recommencer.
  text: Mèdze edzi haɖe o. Ka asi nɔnɔmetata aɖe ŋu be nàgakpɔ vodada aɖe. Emegbe ka asi bouton gbemu kɔkɔe si le ete la ŋu be nàgadze egɔme.
  status: draft
reviewDone:
  fr: La révision est finie. Touchez une image pour revoir une erreur, ou le bouton vert clair, en bas, pour continuer.
  text: Emetoto la wu enu. Ka asi nɔnɔmetata aɖe ŋu be nàgakpɔ vodada aɖe, alo ka asi bouton gbemu kɔkɔe si le ete la ŋu be nàyi edzi.
  status: draft
library:
  fr: Voici des vidéos et des documents. Touchez la flèche qui descend pour en garder un dans le téléphone. Puis touchez le bouton vert clair pour l'ouvrir.
  text: Videowo kple agbalẽwoe nye esi. Ka asi aŋutrɔ si trɔ ta ɖe anyi la ŋu be nàdzra ɖeka ɖo ɖe kaƒomɔa me. Emegbe ka asi bouton gbemu kɔkɔe la ŋu be nàʋui.
  status: draft
