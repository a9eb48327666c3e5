id: rice-water
title: Gérer l'eau
fields:
  - lowland
  - irrigated
  - upland
review:
  status: unreviewed
  toConfirm:
    - Water depths, which come from guides for Asia and Guyana.
    - Draining 10 days before harvest, sooner on clay and later on sand.
    - The bilharzia advice, with a health worker.
references:
  - PhilRice, Water management practices at different growth stages. https://www.pinoyrice.com/keycheck6-water-management/water-management-practices-at-different-growth-stages/
  - IRRI water management course, Water management during crop growth. http://knowledgebank.irri.org/ewatermgt/courses/course1/modules/module03/m03l03.html
  - Guyana Rice Development Board, Tillering stage management. http://grdb.gy/paddy-production-tillering-stage-management-considerations/
  - Rice Knowledge Management Portal (India), Water management. http://www.rkmp.co.in/content/water-management-1
pictures:
  too-deep: Une touffe maigre noyée dans une eau haute, avec une croix, et une touffe aux nombreuses tiges dans une eau mince, avec une coche.
  panicles: Un épi lourd et courbé au-dessus d'un sol inondé, à côté d'un épi dressé et vide au-dessus d'un sol craquelé.
  depths: Trois stades du riz en coupe, un plant repiqué dans la boue, une touffe dans 3 cm d'eau, puis un riz en fleur dans 5 cm, avec des doigts en repère.
  draining: Un cultivateur ouvre la diguette d'un casier de riz jaunissant, avec le nombre 10 et une flèche vers une faucille.
  mending: Après un orage, une cultivatrice en bottes rebouche à la daba un trou dans sa diguette.
  stake: Un piquet planté dans un casier, avec deux entailles cotées 5 cm et 10 cm, l'eau arrivant à la première.
  water-high: Une jeune touffe de riz en coupe, dans l'eau jusqu'au bout des feuilles.
  water-thin: Une jeune touffe de riz en coupe, le pied dans une eau mince.
  water-none: Une jeune touffe de riz en coupe, sur un sol sec et fendu.
  flowering-water: Une tige gonflée par son épi caché et un riz en fleur, les pieds dans une eau cotée 5 cm, près de trois doigts couchés.
  boots: Dans l'eau d'une rizière où vivent de petits escargots, des jambes en bottes, avec une coche, et des pieds nus, avec une croix.
cards:
  - id: problem
    kind: problem
    picture: too-deep
    sentences:
      s1: Beaucoup de cultivateurs croient que plus d'eau donne plus de riz.
      s2: Pourtant, un jeune riz noyé fait peu de tiges.
      s3: Il souffre dès que l'eau dépasse 10 cm, la largeur d'une main.
  - id: why
    kind: why
    picture: panicles
    sentences:
      s4: Avec trop d'eau au début, le riz fait moins d'épis.
      s5: S'il manque d'eau à la floraison, ses grains restent vides.
      s6: Dans les deux cas, vous perdez des sacs.
      s7: En bas-fond et en irrigué, réglez donc l'eau selon l'âge du riz.
  - id: young
    kind: step
    picture: depths
    sentences:
      s8: La première semaine après le repiquage, une boue bien mouillée suffit.
      s9: Ensuite, gardez 3 à 5 cm d'eau, soit deux à trois doigts couchés.
      s10: Après un semis direct, gardez le sol humide, sans l'inonder.
      s11: Faites monter l'eau doucement quand les plants ont 3 feuilles.
  - id: flowering
    kind: step
    picture: flowering-water
    sentences:
      s12: L'épi se forme d'abord caché dans la tige, puis il sort et fleurit.
      s13: Pendant tout ce temps, gardez 5 cm d'eau, soit trois doigts.
      s14: Si l'eau est rare, servez d'abord les casiers en fleur.
  - id: drain
    kind: step
    picture: draining
    sentences:
      s15: Videz le casier environ 10 jours avant la récolte.
      s16: Videz un peu plus tôt en terre collante, un peu plus tard sur le sable.
      s17: Écrasez d'abord un grain entre vos doigts.
      s18: S'il en sort du lait, gardez encore l'eau.
  - id: rainfed
    kind: step
    picture: mending
    sentences:
      s19: Dans un bas-fond sans canal, gardez votre eau tant que le riz en a besoin.
      s34: Rien ne garantit la prochaine pluie.
      s20: Après chaque orage, faites le tour des diguettes et bouchez les trous.
      s21: Sur le plateau, désherbez tôt, car les herbes boivent l'eau du riz.
      s22: Couvrez aussi le sol de paille, entre les lignes.
  - id: mistake
    kind: mistake
    picture: boots
    sentences:
      s23: Une erreur courante, c'est de laisser l'eau traverser le casier en emportant l'engrais.
      s24:
        text: "Une autre, c'est d'y travailler pieds nus : cette eau peut donner une maladie, la bilharziose."
        safety: true
      s25:
        text: Portez des bottes et ne buvez jamais l'eau du champ.
        safety: true
      s26:
        text: S'il y a du sang dans vos urines, allez au centre de santé.
        safety: true
  - id: recap
    kind: recap
    picture: depths
    sentences:
      s27: Retenez trois choses.
      s28: En bas-fond et en irrigué, deux à trois doigts d'eau suffisent.
      s29: Ne le laissez jamais avoir soif à la floraison.
      s30: Videz le casier environ 10 jours avant la récolte.
  - id: task
    kind: task
    picture: stake
    sentences:
      s31: Plantez un piquet dans un casier, avec une entaille à trois doigts du sol.
      s32: Regardez-le deux fois par semaine, et réglez l'eau.
      s33: Sur le plateau, comptez les jours de pluie avec des cailloux.
quiz:
  - id: q1
    kind: situation
    card: young
    prompt: Votre riz est repiqué depuis 3 semaines. Quel casier a la bonne hauteur d'eau ?
    options:
      a:
        text: Ce casier.
        picture: water-high
      b:
        text: Ce casier.
        picture: water-thin
      c:
        text: Ce casier.
        picture: water-none
    answer: b
    explanation: Deux à trois doigts d'eau suffisent pour faire beaucoup de tiges.
  - id: q2
    kind: situation
    card: flowering
    prompt: L'eau du canal est rare cette semaine. Quel casier servez-vous d'abord ?
    options:
      a: Celui qui est presque mûr.
      b: Celui qui fleurit.
      c: Celui qui vient d'être labouré.
    answer: b
    explanation: La soif pendant la floraison laisse les grains vides.
  - id: q3
    kind: situation
    card: drain
    prompt: Vous écrasez un grain, et il en sort du lait. Que faites-vous ?
    options:
      a: Je garde encore l'eau dans le casier.
      b: Je vide le casier.
      c: Je commence la récolte.
    answer: a
    explanation: Un grain laiteux se remplit encore. Il a besoin d'eau.
  - id: q4
    kind: situation
    card: young
    prompt: Vous venez de semer directement dans le bas-fond. Comment gardez-vous le sol ?
    options:
      a: Bien sec.
      b: Sous une bonne main d'eau.
      c: Humide, sans l'inonder.
    answer: c
    explanation: Sous l'eau, les grains se noient. Attendez que les plants aient 3 feuilles.
  - id: q5
    kind: situation
    card: rainfed
    prompt: Un orage a ouvert un trou dans votre diguette. Que faites-vous ?
    options:
      a: Je le réparerai après la récolte.
      b: Je le bouche aussitôt.
      c: Je laisse l'eau traverser le casier.
    answer: b
    explanation: L'eau qui s'échappe emporte l'engrais et manquera au riz.
  - id: q6
    kind: situation
    card: rainfed
    prompt: Votre champ de plateau sèche vite. Comment gardez-vous l'humidité ?
    options:
      a: Je désherbe et je couvre le sol de paille.
      b: Je laisse pousser les herbes.
      c: Je brûle la paille.
    answer: a
    explanation: Les herbes boivent l'eau. La paille garde le sol frais.
  - id: q7
    kind: situation
    card: mistake
    safety: true
    prompt: Vous travaillez dans la rizière et voyez du sang dans vos urines. Que faites-vous ?
    options:
      a: J'attends que cela passe.
      b: Je me repose quelques jours à la maison.
      c: Je vais au centre de santé.
    answer: c
    explanation: Cela peut être la bilharziose. Elle se soigne au centre de santé.
  - id: q8
    kind: recall
    card: drain
    prompt: Quand videz-vous le casier ?
    options:
      a: Une à deux semaines avant la récolte.
      b: Dès la sortie des épis.
      c: Le matin de la récolte.
    answer: a
    explanation: Les grains sont alors remplis, et le sol a le temps de sécher.
  - id: q9
    kind: recall
    card: problem
    prompt: Que fait un jeune riz dans une eau trop haute ?
    options:
      a: Moins de tiges.
      b: Des épis plus nombreux.
      c: Des grains plus lourds.
    answer: a
    explanation: Au-delà d'une largeur de main, l'eau freine les nouvelles tiges.
  - id: q10
    kind: recall
    card: flowering
    prompt: Quelle hauteur d'eau gardez-vous pendant la floraison ?
    options:
      a: Jusqu'au genou.
      b: Jusqu'au milieu du mollet.
      c: Environ trois doigts.
    answer: c
    explanation: Trois doigts, soit 5 cm, protègent le riz de la soif.
