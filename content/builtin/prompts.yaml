language: Bienvenue dans Nuku. Touchez votre langue. En haut, le français. Au milieu, l'éwé. En bas, le kabyè.
packs: Voici les cours. D'abord le riz, puis le cacao, puis les légumes. Touchez la flèche qui descend pour garder un cours dans le téléphone. Ensuite, il marche sans réseau. Pour finir, touchez le grand bouton vert clair, en bas.
home: Vous êtes à l'accueil. Touchez le grand bouton vert clair pour apprendre. Le bouton rouge montre les premiers secours.
learn: Voici vos cours. Touchez le grand bouton vert clair pour continuer, ou touchez une image pour choisir une leçon.
quizPassed: Bravo, vous avez réussi ! Touchez le bouton vert clair, en bas, pour continuer. Touchez une image pour revoir une erreur.
quizFailed: Ce n'est pas encore réussi. Touchez une image pour revoir une erreur. Puis touchez le bouton vert clair, en bas, pour recommencer.
reviewDone: La révision est finie. Touchez une image pour revoir une erreur, ou le bouton vert clair, en bas, pour continuer.
library: Voici des vidéos et des documents. Touchez la flèche qui descend pour en garder un dans le téléphone. Puis touchez le bouton vert clair pour l'ouvrir.
