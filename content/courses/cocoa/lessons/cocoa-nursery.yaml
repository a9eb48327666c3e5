id: cocoa-nursery
title: Réussir la pépinière
review:
  status: unreviewed
  toConfirm:
    - Sowing in November or December for about six months in the nursery.
    - Covering the bean with 1 to 2 cm of soil.
    - How much light the roof should let through.
    - The loss of one bag in ten for one dead plant in ten is an illustration, not a measured figure.
references:
  - CNRA, Bien cultiver le cacaoyer en Côte d'Ivoire (copy). https://vdoc.tips/fiche-technique-cacao-pdf.html
  - Harvest Money (Uganda), article on growing cocoa. https://harvestmoney.co.ug/?p=23770
  - CAYAT cooperative (Côte d'Ivoire), Cocoa technical sheet. https://cayat-ci.com/en/fiche-technique-cacao-en.php
  - "Mise en place et entretien des productions végétales: cas du cacao (field report). http://memoireonline.com/08/09/2642/m_Mise-en-place-et-entretien-des-productions-vegetales-etou-animales--cas-du-cacao-4.html"
  - "Régénération des vieilles cacaoyères par recépage-greffage et redensification, guide technique, Cameroun: mise en place des plants (copy). https://123dok.net/article/mise-plants-r%C3%A9g%C3%A9n%C3%A9ration-vieilles-cacaoy%C3%A8res-rec%C3%A9page-greffage-redens.yng9m6mj"
pictures:
  taproots: Deux sachets en coupe, l'un minuscule avec un plant chétif à racine enroulée et une croix, l'autre grand avec un plant fort à racine droite et une coche.
  ready: Un plant en sachet marqué 60 cm dépasse le genou d'une planteuse, sous un toit de palmes éclairci, avec en gros plan un stylo aussi épais que la tige.
  shelter: Une pépinière clôturée près d'un puits, sous un toit de palmes marqué 2 m, juste au-dessus d'un adulte debout.
  bag: Des mains remplissent de terre noire tamisée un sachet marqué 15 cm de large et 25 cm de haut, percé dans sa moitié basse.
  sowing: Trois sachets en coupe montrent une fève gros bout en bas et une fève couchée, cochées, puis une fève pointe en bas, marquée d'une croix.
  watering: Une planteuse, un arrosoir à la main, tâte du doigt la terre d'un sachet dans une rangée de jeunes plants.
  bean-broad-down: Un sachet en coupe, avec une fève juste sous la surface, le gros bout en bas.
  bean-tip-down: Un sachet en coupe, avec une fève juste sous la surface, la pointe en bas.
  bean-deep: Un sachet en coupe, avec une fève tout au fond, le gros bout en bas.
  six-months: Une main sème une fève en sachet sous le soleil, puis six lunes numérotées mènent à un plant solide mis en terre sous la pluie.
cards:
  - id: weak
    kind: problem
    picture: taproots
    sentences:
      s1: Un plant chétif, à la racine enroulée, tient mal au champ.
      s2: Il meurt souvent à la première saison sèche.
      s3: Tout se joue à la pépinière, là où vous élevez vos jeunes plants.
  - id: time
    kind: why
    picture: six-months
    sentences:
      s4: Un plant mort sur dix, c'est un sac sur dix en moins aux premières récoltes.
      s5: Il faut environ six mois pour faire un plant solide.
      s6: Semez donc en novembre ou décembre, pour planter en mai ou juin.
  - id: shelter
    kind: step
    picture: shelter
    sentences:
      s7: Choisissez un endroit plat, jamais inondé, loin des cacaoyers malades.
      s8: Il faut de l'eau tout près, toute l'année.
      s9: Prévoyez 65 m² par hectare à planter, soit huit grands pas sur huit.
      s10: Pour planter un quart d'hectare, quatre grands pas sur quatre suffisent.
      s11: Clôturez, puis posez un toit de palmes à 2 m, au-dessus de votre tête.
  - id: bags
    kind: step
    picture: bag
    sentences:
      s12: Prenez des sachets d'au moins 15 cm sur 25, hauts comme un avant-bras.
      s33: "Les petits sachets d'eau à boire sont trop courts : la racine s'y enroule."
      s13: Percez leur moitié basse, pour laisser sortir l'eau.
      s14: Remplissez-les de terre noire tamisée.
  - id: sow
    kind: step
    picture: sowing
    sentences:
      s15: Semez une seule fève par sachet, le gros bout en bas.
      s16: Si vous hésitez, couchez la fève à plat.
      s17: Couvrez avec 1 à 2 cm de terre, l'épaisseur d'un doigt.
  - id: water
    kind: step
    picture: watering
    sentences:
      s18: Arrosez chaque jour pendant quinze jours, puis un jour sur deux.
      s19: Pendant l'harmattan, touchez la terre chaque jour, et arrosez si elle est sèche.
      s34: Mouillez la terre sans la noyer, sinon les racines pourrissent.
      s20: Arrachez l'herbe à la main et sortez les plants malades.
      s21: Soulevez parfois les sachets, pour empêcher les racines d'entrer dans le sol.
  - id: harden
    kind: mistake
    picture: ready
    sentences:
      s22: "L'erreur, c'est de sortir d'un coup les plants de l'ombre : le soleil les brûle."
      s23: Un mois avant de planter, retirez peu à peu des palmes du toit.
      s24: Un bon plant atteint 60 cm, un peu plus que votre genou.
      s25: Sa tige est grosse comme un stylo.
  - id: recap
    kind: recap
    picture: shelter
    sentences:
      s26: Retenez trois choses.
      s27: Installez la pépinière à l'ombre, près de l'eau.
      s28: Semez le gros bout en bas, dans un grand sachet percé.
      s29: Habituez doucement les plants à la lumière.
  - id: task
    kind: task
    picture: sowing
    sentences:
      s30: Remplissez et semez vingt sachets.
      s31: Après deux semaines, comptez les plants sortis.
      s32: Avec des fèves fraîches, vous en aurez environ dix-huit.
quiz:
  - id: q1
    kind: situation
    card: time
    prompt: Vous voulez planter en mai. Quand semez-vous ?
    options:
      a: En novembre.
      b: En mars.
      c: En avril.
    answer: a
    explanation: Il faut environ six mois pour faire un plant solide.
  - id: q2
    kind: situation
    card: shelter
    prompt: Vous cherchez une place pour la pépinière. Laquelle choisissez-vous ?
    options:
      a: Près d'un ruisseau sec en janvier.
      b: Près d'un puits toujours plein.
      c: Dans un creux inondé.
    answer: b
    explanation: Il faut arroser toute la saison sèche, sans noyer les plants.
  - id: q3
    kind: situation
    card: sow
    prompt: Vous semez. Dans quel sachet la fève est-elle bien placée ?
    options:
      a: { text: Dans ce sachet., picture: bean-tip-down }
      b: { text: Dans ce sachet., picture: bean-deep }
      c: { text: Dans ce sachet., picture: bean-broad-down }
    answer: c
    explanation: Le gros bout va en bas, sous un doigt de terre.
  - id: q4
    kind: situation
    card: sow
    prompt: Les deux bouts d'une fève se ressemblent. Que faites-vous ?
    options:
      a: Je la plante debout au hasard.
      b: Je la couche à plat.
      c: Je la pousse tout au fond.
    answer: b
    explanation: Couchée à plat, la fève ne risque pas d'être à l'envers.
  - id: q5
    kind: situation
    card: bags
    prompt: L'eau reste dans vos sachets après l'arrosage. Que faites-vous ?
    options:
      a: J'ajoute de la terre.
      b: Je les mets au soleil.
      c: Je perce le bas des sachets.
    answer: c
    explanation: L'eau en trop doit sortir, sinon les racines pourrissent.
  - id: q6
    kind: situation
    card: water
    prompt: C'est l'harmattan. La terre arrosée hier est déjà sèche. Que faites-vous ?
    options:
      a: J'arrose aujourd'hui.
      b: J'attends demain.
      c: J'enlève le toit de palmes.
    answer: a
    explanation: L'harmattan sèche vite les sachets. Il faut parfois arroser chaque jour.
  - id: q7
    kind: situation
    card: harden
    prompt: Vous plantez dans un mois. Que faites-vous du toit ?
    options:
      a: Je l'éclaircis.
      b: Je le rends plus épais.
      c: Je l'enlève d'un coup.
    answer: a
    explanation: Les plants s'habituent ainsi peu à peu à la lumière.
  - id: q8
    kind: recall
    card: sow
    prompt: Combien de fèves sème-t-on par sachet ?
    options:
      a: Deux fèves.
      b: Une fève.
      c: Trois fèves.
    answer: b
    explanation: Chaque plant a besoin de tout son sachet.
  - id: q9
    kind: recall
    card: bags
    prompt: Avec quoi remplit-on les sachets ?
    options:
      a: Du sable de rivière.
      b: Du fumier frais.
      c: De la terre noire tamisée.
    answer: c
    explanation: La terre noire nourrit le plant et laisse descendre sa racine.
  - id: q10
    kind: situation
    card: harden
    prompt: Vous triez vos plants de six mois. Lequel est prêt pour le champ ?
    options:
      a: Le plus haut, à la tige toute fine.
      b: Le petit, à deux feuilles.
      c: Celui à la tige grosse comme un stylo.
    answer: c
    explanation: Avec une tige grosse comme un stylo, le plant tient bien au champ.
