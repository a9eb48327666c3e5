id: rice-organic
title: Paille, fumier et compost
fields:
  - lowland
  - irrigated
  - upland
review:
  status: unreviewed
  toConfirm:
    - Turning the heap every 2 weeks, and 2 to 4 months for it to ripen.
    - Whether the Binah's 5 t of compost a hectare suits other areas.
references:
  - PhilRice PalayCheck, Land preparation. https://www.pinoyrice.com/palaycheck/land-preparation/
  - Dobermann and Fairhurst, Rice Straw Management. https://www.scribd.com/document/354602668/Rice-straw-pdf
  - Keurmerkenwijzer, review of the Sustainable Rice Platform label. https://keurmerkenwijzer.nl/keurmerken/sustainable-rice-platform/
  - Télégramme228 on allAfrica (2020), FertiTogo (ITRA) rice advice for the Binah. https://fr.allafrica.com/stories/202006250920.html
  - WOCAT / UNCCD, Le compostage en tas (Burkina Faso). https://qcat.wocat.net/fr/unccd/view/unccd_368
  - Agritorch (2023), La subvention des engrais au Togo. https://agritorch.tg/la-subvention-des-engrais-au-togo-un-veritable-soutien-au-secteur-agricole
pictures:
  burning: Un tas de paille brûle au bord d'une rizière au sol pâle, avec une croix près de la fumée.
  straw-loop: Une boucle fléchée va de la paille à un mouton, puis à un tas de fumier, puis à un champ de riz.
  heap: Un tas de compost en coupe sous un arbre, en couches de paille et de fumier, coté 3 m de long et 1,5 m de haut, un bâton planté au centre.
  squeeze: Une main serre une poignée de compost humide qui ne goutte pas, devant un tas retourné à la fourche.
  spreading: Une cultivatrice étale du compost sombre sur un casier coté 10 m sur 10 m, près d'un sac marqué 50 kg.
  fresh-manure: De jeunes plants jaunes sur un sol en coupe rempli de paille fraîche et de fumier, avec une croix.
  handful-straw: Une main tient de longs brins de paille jaune et sèche.
  handful-steaming: Une main tient de la paille brune mêlée de crottes, d'où monte de la vapeur.
  handful-dark: Une main tient une matière sombre, en fines miettes.
  burying-straw: Un cultivateur enterre de la paille jaune à la daba, puis, après une flèche, le même sol en coupe, devenu sombre, porte de jeunes plants verts.
cards:
  - id: problem
    kind: problem
    picture: burning
    sentences:
      s1: Après le battage, on brûle souvent la paille pour nettoyer le champ.
      s2: Année après année, la terre devient dure et pauvre.
      s3: Il faut alors plus d'engrais pour remplir les mêmes sacs.
  - id: why
    kind: why
    picture: straw-loop
    sentences:
      s4: La paille contient une grande part de la nourriture que le riz prend au sol.
      s5: "Cette nourriture coûte cher à racheter : rendez-la à votre terre."
      s35: Par exemple, un seul sac d'engrais coûtait 18 000 francs en 2023.
      s6: Si vos moutons mangent la paille, rapportez leur fumier au champ.
      s7: Cela vaut en bas-fond, en irrigué et sur le plateau.
  - id: bury
    kind: step
    picture: burying-straw
    sentences:
      s8: Le plus simple est d'enfouir la paille, donc de l'enterrer, pendant le labour.
      s9: Faites-le 3 à 4 semaines avant de planter, pour qu'elle pourrisse.
      s10: Sortez d'abord du champ les plants malades.
      s11: Là où l'eau ne reste pas, cultivez du niébé entre deux saisons de riz.
  - id: heap
    kind: step
    picture: heap
    sentences:
      s12: Le compost, c'est un mélange de paille et de fumier bien pourri.
      s13: À l'ombre, près de l'eau, empilez paille et fumier en couches, en arrosant chacune.
      s14: Faites un tas long de 3 m, trois grands pas, et moitié moins large.
      s15: Montez-le à un mètre et demi, jusqu'à l'épaule.
      s16: N'y mettez ni plastique, ni herbes en graines.
      s37:
        text: Après le travail, lavez-vous les mains au savon.
        safety: true
  - id: turn
    kind: step
    picture: squeeze
    sentences:
      s17: "Serrez une poignée : elle doit être humide comme un pagne essoré."
      s18: Si elle est sèche, arrosez le tas.
      s19: Retournez-le toutes les 2 semaines, pendant 2 à 4 mois.
      s20: Le compost est mûr quand il est froid, sombre et qu'il s'émiette.
  - id: spread
    kind: step
    picture: spreading
    sentences:
      s21: Étalez le compost mûr juste avant le labour.
      s22:
        text: Comptez 50 kg pour 100 m², soit 5 tonnes par hectare.
        safety: true
      s36:
        text: C'est le poids d'un sac d'engrais pour un carré de 10 grands pas de côté.
        safety: true
      s23: Si vous en avez peu, servez la pépinière et le casier le plus pauvre.
      s24: Le compost aide l'engrais, mais ne le remplace pas entièrement.
  - id: mistake
    kind: mistake
    picture: fresh-manure
    sentences:
      s25: L'erreur, c'est d'enfouir de la paille ou du fumier frais juste avant de planter.
      s26: En pourrissant, ils font jaunir les jeunes plants.
      s27: S'il est trop tard pour les enfouir, mettez-les au compost.
  - id: recap
    kind: recap
    picture: straw-loop
    sentences:
      s28: Retenez trois choses.
      s29: Rendez la paille au sol au lieu de la brûler.
      s30: Enfouissez-la 3 à 4 semaines avant de planter.
      s31: Utilisez le compost quand il est froid, sombre et en miettes.
  - id: task
    kind: task
    picture: heap
    sentences:
      s32: Cette semaine, montez un tas et plantez un bâton au milieu.
      s33: Après 7 jours, retirez le bâton et touchez-le.
      s34: S'il est chaud, votre compost travaille bien.
quiz:
  - id: q1
    kind: situation
    card: why
    prompt: Après le battage, il vous reste un gros tas de paille. Qu'en faites-vous ?
    options:
      a: Je la brûle sur place.
      b: Je la jette dans le ruisseau.
      c: Je la rends au sol.
    answer: c
    explanation: La paille contient de la nourriture pour votre prochain riz.
  - id: q2
    kind: situation
    card: turn
    prompt: Vous prenez une poignée dans trois tas. Quel compost est mûr ?
    options:
      a:
        text: Ce compost.
        picture: handful-straw
      b:
        text: Ce compost.
        picture: handful-steaming
      c:
        text: Ce compost.
        picture: handful-dark
    answer: c
    explanation: Le compost mûr est froid, sombre, et il s'émiette.
  - id: q3
    kind: situation
    card: mistake
    prompt: Vous repiquez demain, et on vous offre du fumier frais. Qu'en faites-vous ?
    options:
      a: Je le mets sur mon tas de compost.
      b: Je l'enfouis ce soir.
      c: Je le pose au pied des plants.
    answer: a
    explanation: Le fumier frais fait souffrir les jeunes plants. Il doit d'abord pourrir.
  - id: q4
    kind: situation
    card: turn
    prompt: Votre jeune tas de compost est sec à l'intérieur. Que faites-vous ?
    options:
      a: Je lui apporte de l'eau.
      b: Je le laisse ainsi.
      c: Je l'étale tout de suite au champ.
    answer: a
    explanation: Pour pourrir, le tas doit rester humide comme un pagne essoré.
  - id: q5
    kind: situation
    card: spread
    prompt: Vous avez très peu de compost. Où le mettez-vous ?
    options:
      a: Une pincée partout.
      b: Sur la pépinière et le casier pauvre.
      c: Sur le dessus des diguettes.
    answer: b
    explanation: Une petite surface bien nourrie profite mieux qu'un grand champ à peine servi.
  - id: q6
    kind: situation
    card: task
    prompt: Après une semaine, le bâton sort chaud du tas. Que comprenez-vous ?
    options:
      a: Le compost est déjà mûr.
      b: Le tas est gâté, il faut le jeter.
      c: Le tas travaille bien.
    answer: c
    explanation: La chaleur montre que la paille pourrit. Le compost mûr sera froid.
  - id: q7
    kind: recall
    card: bury
    prompt: Quand enfouissez-vous la paille ?
    options:
      a: La veille de planter.
      b: 3 à 4 semaines avant de planter.
      c: Quelques jours après avoir planté le riz.
    answer: b
    explanation: La paille doit pourrir avant l'arrivée des jeunes plants.
  - id: q8
    kind: recall
    card: heap
    prompt: Que mettez-vous dans le tas de compost ?
    options:
      a: De la paille et du fumier.
      b: Des herbes en graines.
      c: Des sachets plastiques.
    answer: a
    explanation: Le plastique ne pourrit pas, et les graines d'herbes saliraient le champ.
  - id: q9
    kind: situation
    card: bury
    prompt: Avant le labour, vous trouvez de vieux plants malades. Qu'en faites-vous ?
    options:
      a: Je les enfouis avec la paille.
      b: Je les sors du champ.
      c: Je les étale sur la pépinière.
    answer: b
    explanation: Laissés sur place, ils peuvent passer la maladie au prochain riz.
  - id: q10
    kind: recall
    card: heap
    prompt: Où montez-vous le tas de compost ?
    options:
      a: En plein soleil.
      b: À l'ombre, près de l'eau.
      c: Au milieu d'un casier inondé.
    answer: b
    explanation: À l'ombre, le tas sèche moins, et l'eau proche facilite l'arrosage.
