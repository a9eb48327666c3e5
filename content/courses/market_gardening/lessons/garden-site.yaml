id: garden-site
title: Choisir le terrain du jardin
review:
  status: unreviewed
  toConfirm:
    - Starting with 200 m² when watering by hand.
    - The sowing seasons for tomato in the Maritime and Savanes regions, and for onion.
    - That okra and adémè multiply root-knot nematodes in Togolese gardens.
    - The example price of 6,000 francs a basket, seen in Lomé in early 2023.
references:
  - "Togo Ministry of Agriculture / ICAT, Techniques culturales de la tomate. https://agriculture.gouv.tg/techniques-culturales-de-la-tomate-2"
  - "Fiche Oignon (a copy). https://fr.scribd.com/document/715829230/Fiche-Oignon"
  - "TalkAg, Bien cultiver le piment au Togo (farmer platform). https://www.talkag.com/post/?src=38276"
  - "Otipa et al., Potential of rotation crops in managing root knot nematodes in tomato. https://de.scribd.com/document/135910684/Potencial-Cultivos-Rotacion"
  - "Nzaranews (2021), La commercialisation de la tomate fraîche en souffrance. https://nzaranews.com/la-commercialisation-de-la-tomate-fraiche-en-souffrance"
  - "Nzaranews (April 2023), Tomates: après l'abondance au Nord, grosse inquiétude au Sud. https://nzaranews.com/togo-tomates-apres-labondance-au-nord-grosse-inquietude-au-sud"
pictures:
  bad-site: Des plants de tomate jaunis poussent dans des flaques, à l'ombre d'un grand arbre, près d'une latrine et d'un tas d'ordures.
  good-site: Un jardin clôturé en plein soleil montre des planches de légumes verts, un puits couvert et une piste vers le marché.
  root-knots: Deux racines de tomate sont vues de près, l'une fine et lisse avec une coche, l'autre couverte de boules avec une croix.
  one-family: Un même cercle entoure quatre plants avec leurs fruits, une tomate, un piment, un gboma et une aubergine, aux feuilles pareillement tachées.
  rotation: Trois planches reliées en rond par des flèches portent la tomate en 1, le maïs en 2 et le haricot en 3.
  garden-plan: Une maraîchère dessine ses quatre planches dans un cahier, avec deux légumes par planche et une racine arrachée posée à côté.
  lost-baskets: Cinq paniers vides près de plants de tomate jaunis, avec des billets qui s'envolent, marqués 30 000 F.
  well-and-beds: Un puits plein vu en coupe près de trois planches vertes porte une coche, à côté d'un puits vide près de huit planches desséchées, marqué d'une croix.
cards:
  - id: poor-place
    kind: problem
    picture: bad-site
    sentences:
      s1: Vous travaillez dur, mais vos légumes restent petits et jaunes.
      s2: Souvent, le problème vient du terrain.
      s3: Il manque de soleil, ou l'eau y reste après la pluie.
  - id: cost
    kind: why
    picture: lost-baskets
    sentences:
      s4: Un mauvais terrain demande autant de travail qu'un bon terrain.
      s5: Par exemple, un panier de tomates se vend 6 000 francs.
      s6: Cinq paniers perdus, ce sont 30 000 francs en moins.
  - id: choose
    kind: step
    picture: good-site
    sentences:
      s7: Choisissez un terrain en plein soleil, près d'une piste vers le marché.
      s8: La terre doit être souple et boire vite la pluie.
      s9: Restez loin des ordures, des latrines et des caniveaux.
      s10: Faites une clôture contre les animaux.
  - id: water
    kind: step
    picture: well-and-beds
    sentences:
      s11: Votre eau doit durer jusqu'à la fin de la saison sèche.
      s35: Près de la mer, vérifiez que l'eau du puits n'est pas salée.
      s12: Une planche, c'est une bande de terre préparée pour les légumes.
      s13: Faites seulement les planches que votre puits peut arroser.
      s14: "Si vous arrosez à la main, commencez avec 200 m² : vingt grands pas sur dix."
  - id: roots
    kind: step
    picture: root-knots
    sentences:
      s15: Arrachez quelques vieux pieds de tomate ou de gombo.
      s16: Des boules sur leurs racines signalent de tout petits vers, les nématodes.
      s17: Dans ce cas, semez du maïs, du sorgho ou de l'arachide.
      s18: Évitez le gombo et l'adémè, car ils nourrissent ces vers.
  - id: rotate
    kind: step
    picture: rotation
    sentences:
      s19: Sur chaque planche, changez de culture chaque année.
      s20: Cultivez la tomate la première année, et le maïs la deuxième.
      s36: La troisième année, semez du haricot ou du soja.
      s21: En région Maritime, sans arrosage au champ, semez la tomate en mai ou juin.
      s37: Si vous pouvez arroser, semez-la dès mars ou avril.
      s22: Dans les Savanes, cultivez la tomate de novembre à mars.
      s23: Semez l'oignon en saison sèche et fraîche, de novembre à janvier.
  - id: same-family
    kind: mistake
    picture: one-family
    sentences:
      s24: L'erreur courante, c'est de planter le gboma après la tomate.
      s25: Tomate, piment, gboma et aubergine sont de la même famille.
      s26: Ils ont les mêmes maladies, et ces maladies restent dans la terre.
      s27: Ne les plantez jamais l'un après l'autre.
  - id: recap
    kind: recap
    picture: good-site
    sentences:
      s28: Retenez trois choses.
      s29: Choisissez un terrain avec du soleil et de l'eau toute la saison.
      s30: Regardez les vieilles racines avant de planter.
      s31: Après la tomate, cultivez une plante d'une autre famille.
  - id: task
    kind: task
    picture: garden-plan
    sentences:
      s32: Cette semaine, dessinez vos planches sur un carton ou dans un cahier.
      s33: Sur chaque planche, dessinez ses deux dernières cultures.
      s34: Puis arrachez quelques vieilles racines et cherchez les boules.
quiz:
  - id: q1
    kind: situation
    card: choose
    prompt: On vous propose trois terrains près d'un puits. Lequel choisissez-vous ?
    options:
      a: Celui qui est en plein soleil.
      b: Celui qui est sous de grands arbres.
      c: Celui qui garde les flaques de pluie.
    answer: a
    explanation: Les légumes veulent du soleil et une terre qui boit la pluie.
  - id: q2
    kind: situation
    card: water
    prompt: Votre puits baisse beaucoup en saison sèche. Combien de planches faites-vous ?
    options:
      a: Autant que mon voisin.
      b: Assez pour couvrir tout le terrain.
      c: Seulement celles que le puits peut arroser.
    answer: c
    explanation: L'eau doit durer jusqu'à la fin de la saison sèche.
  - id: q3
    kind: situation
    card: roots
    prompt: Vos vieilles racines de tomate portent des boules. Que semez-vous ensuite ?
    options:
      a: Du gombo.
      b: Du sorgho.
      c: De l'adémè.
    answer: b
    explanation: Le sorgho prive ces petits vers de nourriture. Le gombo et l'adémè les multiplient.
  - id: q4
    kind: situation
    card: rotate
    prompt: Votre récolte de tomates est finie. Que mettez-vous sur cette planche ?
    options:
      a: Du piment.
      b: Encore de la tomate.
      c: Du maïs.
    answer: c
    explanation: Le maïs est d'une autre famille. Il fait reculer les maladies de la tomate.
  - id: q5
    kind: recall
    card: same-family
    prompt: Quels légumes sont de la même famille que la tomate ?
    options:
      a: Le gboma et l'aubergine.
      b: Le gombo et l'adémè.
      c: L'oignon et le haricot.
    answer: a
    explanation: Tomate, piment, gboma et aubergine ont les mêmes maladies.
  - id: q6
    kind: recall
    card: rotate
    prompt: Quel est le bon moment pour semer l'oignon ?
    options:
      a: Aux premières pluies.
      b: En saison sèche et fraîche.
      c: Au milieu de la saison des pluies.
    answer: b
    explanation: L'oignon se sème de novembre à janvier, quand il fait sec et frais.
  - id: q7
    kind: recall
    card: roots
    prompt: Que signalent des boules sur les racines de tomate ?
    options:
      a: De petits vers dans la terre.
      b: Une terre bien nourrie.
      c: Un manque d'eau.
    answer: a
    explanation: Ces vers sont les nématodes. Ils abîment les racines.
