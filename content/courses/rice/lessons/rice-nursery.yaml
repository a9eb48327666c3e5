id: rice-nursery
title: La pépinière
fields:
  - lowland
  - irrigated
review:
  status: unreviewed
  toConfirm:
    - The taught 40 kg of seed a hectare and 5 m² of bed per 100 m² of field, which come from Asian guides.
    - Sowing two lots about 10 days apart when the rains are uncertain.
references:
  - Rice Knowledge Management Portal (India), Wet nursery (also gives pesticide advice that must not be copied). http://www.rkmp.co.in/content/wet-nursery-0?page=1
  - PhilRice, Seed soaking, incubation, and sowing. https://www.pinoyrice.com/keycheck3-crop-establishment/seed-soaking-incubation-sowing/
  - KNUST Ghana (2015), Effects of age of seedling transplants and nitrogen fertilizer in lowland rice. http://ir.knust.edu.gh/handle/123456789/9021
  - Koudjega et al., Effect of seedling age and time of urea supergranule application (pot trial). https://www.ajol.info/index.php/wajae/article/view/189204
  - Infonet-Biovision, Rice yellow mottle virus. https://infonet-biovision.org/PlantHealth/MinorPests/rice-yellow-mottle-virus
  - Nzaranews (2023), Les prix des semences certifiées revus à la hausse. https://nzaranews.com/togo-les-prix-des-semences-certifiees-revus-a-la-hausse
pictures:
  seedlings: Un jeune plant de riz vert et trapu, avec une coche, à côté d'un plant long, mince et jaune, avec une croix.
  bed-size: Une petite planche marquée 5 m², avec un sachet de 400 g, reliée par une flèche à un casier marqué 100 m².
  raised-bed: Une planche de pépinière en plein soleil près de l'eau, cotée 1 m de large et 5 cm de haut.
  soaking: Trois étapes fléchées, un sac dans l'eau marqué 24 h, le sac couvert à l'ombre marqué 24 h, puis des grains à pointe blanche.
  density: Deux planches vues de près, l'une aux grains espacés, avec une coche, l'autre aux grains entassés, avec une croix.
  lifting: Deux mains soulèvent de jeunes plants avec la boue de leurs racines, près des nombres 14 et 21.
  grains-tip: Des grains de riz portant chacun une petite pointe blanche.
  grains-closed: Des grains de riz fermés, sans aucune pointe.
  grains-long: Des grains de riz portant de longs germes emmêlés.
  old-seedlings: Une cultivatrice soucieuse devant une pépinière de plants trop hauts et jaunis, à côté d'un champ encore plein d'herbes, avec une croix.
cards:
  - id: problem
    kind: problem
    picture: seedlings
    sentences:
      s1: Des plants longs, minces et jaunes reprennent mal dans le champ.
      s2: Ils font peu de tiges, donc peu de sacs.
      s3: Tout commence à la pépinière, le petit carré où vous élevez les plants.
  - id: why
    kind: why
    picture: bed-size
    sentences:
      s4: Une bonne pépinière économise la semence, donc votre argent.
      s34: Par exemple, 10 kg de semence valaient 5 500 francs en 2023.
      s5: La pépinière sert en bas-fond et en irrigué, pas sur le plateau.
      s35: Un carré de 10 grands pas de côté fait 100 m².
      s6: Pour 100 m² de champ, prévoyez 400 g de semence sur 5 m² de pépinière.
      s7: Pour un hectare, cela fait 40 kg sur 500 m².
      s36: Pesez la semence une fois, dans une boîte qui servira de mesure.
  - id: bed
    kind: step
    picture: raised-bed
    sentences:
      s8: Choisissez une place au soleil, près de l'eau, protégée des crues et des animaux.
      s9: Changez de place à chaque campagne, pour éviter les maladies.
      s10: Faites des planches, des bandes de terre larges de 1 m, soit un grand pas.
      s11: Surélevez-les de 5 cm, soit trois doigts, et ajoutez du compost, du fumier bien pourri.
  - id: soak
    kind: step
    picture: soaking
    sentences:
      s12: Remplissez un sac à moitié avec votre semence triée.
      s13: Trempez-le 24 heures, en changeant l'eau toutes les 6 heures.
      s14: Égouttez-le, puis gardez-le couvert à l'ombre pendant encore un jour.
      s15: Semez dès qu'une petite pointe blanche sort des grains.
      s16: Un germe trop long se casse.
  - id: sow
    kind: step
    picture: density
    sentences:
      s17: Répartissez les grains sur la boue, en laissant de la place entre eux.
      s18: Des plants trop serrés deviennent minces et faibles.
      s19: Les premiers jours, gardez la planche mouillée, sans la noyer.
      s20: À partir du cinquième jour, laissez monter 2 cm d'eau, l'épaisseur d'un doigt.
  - id: lift
    kind: step
    picture: lifting
    sentences:
      s21: Les plants sont prêts 14 à 21 jours après le semis.
      s22: Mouillez bien la planche, puis soulevez-les par-dessous, avec leur boue.
      s23: Ne frappez pas les racines pour les nettoyer.
  - id: mistake
    kind: mistake
    picture: old-seedlings
    sentences:
      s24: L'erreur, c'est de semer la pépinière sans savoir quand le champ sera prêt.
      s25: Les plants vieillissent en attendant, et la récolte baisse.
      s26: Si la pluie est incertaine, semez en deux fois, à 10 jours d'écart.
  - id: recap
    kind: recap
    picture: soaking
    sentences:
      s27: Retenez trois choses.
      s28: Trempez un jour, puis laissez germer un jour à l'ombre.
      s29: Semez sans serrer, en plein soleil.
      s30: Sortez les plants entre 14 et 21 jours après le semis.
  - id: task
    kind: task
    picture: bed-size
    sentences:
      s31: Comptez combien de carrés de 100 m² contient votre champ.
      s32: Pour chacun, tracez une planche d'un grand pas sur 5 grands pas.
      s33: Le jour du semis, notez la date dans l'application.
quiz:
  - id: q1
    kind: situation
    card: bed
    prompt: Vous cherchez une place pour la pépinière. Laquelle prenez-vous ?
    options:
      a: À l'ombre d'un grand manguier.
      b: Au soleil, près de l'eau.
      c: Dans le passage de la crue.
    answer: b
    explanation: Le soleil donne des plants solides, et l'eau proche facilite l'arrosage.
  - id: q2
    kind: situation
    card: soak
    prompt: Vous ouvrez votre sac de semence trempée. Quels grains sont juste prêts à semer ?
    options:
      a:
        text: Ces grains.
        picture: grains-tip
      b:
        text: Ces grains.
        picture: grains-closed
      c:
        text: Ces grains.
        picture: grains-long
    answer: a
    explanation: On sème dès la petite pointe blanche. Un germe long se casse.
  - id: q3
    kind: situation
    card: soak
    prompt: Votre semence a trempé 24 heures. Que faites-vous ensuite ?
    options:
      a: Je la sèche au soleil.
      b: Je la laisse encore dans l'eau.
      c: Je l'égoutte et la couvre à l'ombre.
    answer: c
    explanation: Égouttés et couverts, les grains germent en un jour environ.
  - id: q4
    kind: recall
    card: lift
    prompt: À quel âge les plants sont-ils prêts pour le champ ?
    options:
      a: À un mois et demi environ.
      b: À 2 ou 3 semaines.
      c: À 2 mois.
    answer: b
    explanation: Après 21 jours, les plants vieillissent et donnent moins de grains.
  - id: q5
    kind: situation
    card: lift
    prompt: Vous allez sortir les plants, et la planche est sèche. Que faites-vous ?
    options:
      a: Je tire fort sur les feuilles.
      b: J'arrache, puis je frappe les racines.
      c: Je la mouille d'abord.
    answer: c
    explanation: Dans la boue, les racines sortent sans se casser.
  - id: q6
    kind: situation
    card: sow
    prompt: Vous avez semé la pépinière hier. Comment gardez-vous la planche ?
    options:
      a: Mouillée, sans eau par-dessus.
      b: Sous une main d'eau.
      c: Bien sèche en surface.
    answer: a
    explanation: Les germes ont besoin d'humidité, mais trop d'eau les noie.
  - id: q7
    kind: situation
    card: sow
    prompt: Vos plants sont très serrés, minces et faibles. Que changerez-vous la prochaine fois ?
    options:
      a: Je sèmerai à l'ombre.
      b: Je mettrai davantage de semence.
      c: J'espacerai plus les grains.
    answer: c
    explanation: Avec de la place, chaque plant reçoit sa lumière et devient solide.
  - id: q8
    kind: situation
    card: soak
    prompt: Votre semence trempe dans un tonneau depuis 6 heures. Que faites-vous ?
    options:
      a: Je la sème aussitôt.
      b: Je change l'eau du tonneau.
      c: Je garde la même eau jusqu'à demain.
    answer: b
    explanation: Une eau qui reste se gâte et étouffe les grains.
  - id: q9
    kind: situation
    card: bed
    prompt: Une nouvelle campagne commence. Où faites-vous la pépinière ?
    options:
      a: À la même place que la dernière fois.
      b: À une nouvelle place.
      c: Parmi les repousses du vieux riz.
    answer: b
    explanation: Changer de place protège les jeunes plants des maladies.
  - id: q10
    kind: recall
    card: mistake
    prompt: Que vérifiez-vous avant de semer la pépinière ?
    options:
      a: Que le champ sera prêt à temps.
      b: Que la planche est sèche.
      c: Que les germes sont devenus bien longs.
    answer: a
    explanation: Si le champ est en retard, les plants vieillissent en pépinière.
