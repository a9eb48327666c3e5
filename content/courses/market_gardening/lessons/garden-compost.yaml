id: garden-compost
title: Nourrir la terre avec le compost
review:
  status: unreviewed
  toConfirm:
    - Turning the heap every 2 weeks.
    - 10 to 20 kg of compost for a 10 m² bed; ICAT gives far less for field tomato.
    - The NPK grade for tomato. ICAT's sheet prints 15-15-5, probably for 15-15-15, so the lesson names none.
    - That a handful of NPK weighs about 50 g.
    - The example price of 18,000 francs for a bag of fertiliser, the subsidised price of 2023.
    - That a large bucket holds about 10 kg of compost.
references:
  - "Togo Ministry of Agriculture / ICAT, Techniques culturales de la tomate. https://agriculture.gouv.tg/techniques-culturales-de-la-tomate-2"
  - "Fiche Oignon (a copy). https://fr.scribd.com/document/715829230/Fiche-Oignon"
  - "CNRA, Bien cultiver le piment en Côte d'Ivoire. https://studylibfr.com/doc/3849340/bien-cultiver-le-piment-en-c%C3%B4te-d-ivoire"
  - "Okra dissertation citing De Lannoy 2001, sowing and fertiliser. http://memoireonline.com/08/21/12103/m_Reponse-de-la-culture-du-gombo-abelmoschus-esculentus-l--lapport-des-biomasses-fraiches-de7.html"
  - "COOPCAREDD, Fiche technique gombo. https://coopcaredd.org/fiche-technique-gombo"
  - "WOCAT / UNCCD, Le compostage en tas (Burkina Faso). https://qcat.wocat.net/fr/unccd/view/unccd_368"
  - "Enza Zaden, West and Central Africa 2020, onion guide (seed company). https://webkiosk.enzazaden.com/west-central-africa-2020-english-version/62972136/10"
pictures:
  poor-and-fed: Deux plants de tomate poussent sur un sol vu en coupe, l'un chétif dans une terre pâle et dure, l'autre chargé de fruits dans une terre noire pleine de racines.
  compost-heap: Un tas de 1,5 m vu en coupe alterne paille, herbes vertes et fumier, et une flèche passant par trois lunes mène à deux mains pleines de compost noir.
  bed-shapes: Deux planches de 1 m sont vues en coupe, l'une surélevée de 20 cm sous la pluie, l'autre creusée dans le sable sous le soleil.
  compost-ration: Une maraîchère debout dans l'allée verse du compost noir sur une planche de 10 m sur 1 m, près de deux seaux marqués 10 kg.
  fertiliser-place: Deux plants de tomate poussent sur un sol vu en coupe, l'un avec l'engrais enterré à une main de la tige et une coche, l'autre avec l'engrais contre la tige et une croix.
  fresh-manure: Un plant aux feuilles brûlées, entouré de fientes fraîches près d'une poule, porte une croix, et un plant vert dans du compost noir porte une coche.
  washed-away: Deux terres arrosées sont vues en coupe, l'une pâle où l'eau entraîne les grains d'engrais loin sous les racines, l'autre noire où ils restent près des racines.
cards:
  - id: tired-soil
    kind: problem
    picture: poor-and-fed
    sentences:
      s1: Chaque récolte prend de la nourriture à la terre.
      s2: La terre devient pâle et dure.
      s3: Vos légumes restent petits.
  - id: cost
    kind: why
    picture: washed-away
    sentences:
      s4: Un sac d'engrais coûte par exemple 18 000 francs.
      s5: Dans une terre pauvre, l'eau emporte une partie de cet engrais.
      s6: Le compost aide la terre à garder l'eau et l'engrais.
  - id: heap
    kind: step
    picture: compost-heap
    sentences:
      s7: Le compost, ce sont des herbes et du fumier bien pourris.
      s34: Pour le faire, empilez des couches de paille, d'herbes vertes et de fumier.
      s8: Mouillez chaque couche, et montez le tas jusqu'à vos épaules.
      s35: N'y mettez pas d'ordures de la ville non triées.
      s9: Retournez le tas toutes les deux semaines.
      s10: Attendez au moins trois mois.
      s11: Le compost mûr est noir, froid, et il sent la terre.
  - id: beds
    kind: step
    picture: bed-shapes
    sentences:
      s12: Faites des planches larges d'un mètre, soit un grand pas.
      s36: Retournez leur terre sur 20 à 30 cm, au moins une main ouverte de profondeur.
      s13: Marchez seulement dans les allées, larges de 50 cm, un demi-pas.
      s14: En saison des pluies, montez les planches de 20 cm, soit une main ouverte.
      s15: Sur le sable sec, faites des planches plates ou un peu creuses.
  - id: spread
    kind: step
    picture: compost-ration
    sentences:
      s16: Prenez une planche de 10 m², longue de dix grands pas.
      s17: Apportez-lui 10 à 20 kg de compost mûr, soit un ou deux grands seaux.
      s18: Mélangez le compost à la terre avant de planter.
  - id: fertiliser
    kind: step
    picture: fertiliser-place
    sentences:
      s19: { text: "La tomate reçoit aussi de l'engrais complet, le NPK, en trois fois.", safety: true }
      s20: { text: "Quinze jours après la plantation, donnez 150 g pour toute la planche, environ trois poignées.", safety: true }
      s21: { text: "Un mois plus tard, donnez 100 g pour la planche, environ deux poignées.", safety: true }
      s37: { text: "Vingt jours après, donnez encore deux poignées.", safety: true }
      s22: { text: "Enterrez l'engrais à une largeur de main de la tige, puis arrosez.", safety: true }
      s23: { text: "L'urée est l'engrais blanc : en trop, elle donne des feuilles sans fruits.", safety: true }
      s38: { text: "Pour les autres légumes, demandez la dose au conseiller agricole.", safety: true }
      s39: { text: Arrêtez l'engrais de l'oignon dès qu'il commence à grossir., safety: true }
  - id: fresh
    kind: mistake
    picture: fresh-manure
    sentences:
      s24: L'erreur courante, c'est de mettre du fumier frais sur les légumes.
      s25: { text: Il brûle les plants et apporte des microbes., safety: true }
      s26: Mettez d'abord au compost le fumier et les fientes, les crottes de volaille.
  - id: recap
    kind: recap
    picture: compost-heap
    sentences:
      s27: Retenez trois choses.
      s28: Laissez mûrir le compost au moins trois mois.
      s29: Mélangez-le à la terre avant de planter.
      s30: { text: Enterrez l'engrais à une main de la tige., safety: true }
  - id: task
    kind: task
    picture: compost-ration
    sentences:
      s31: Cette semaine, faites une planche de dix grands pas sur un.
      s32: Pesez un seau de compost.
      s33: Comptez combien de seaux il faut pour cette planche.
quiz:
  - id: q1
    kind: situation
    card: heap
    prompt: Votre tas de compost a un mois. Il est chaud. Que faites-vous ?
    options:
      a: Je le retourne et je le laisse mûrir.
      b: Je le mets sur mes planches.
      c: Je le mets dans la pépinière.
    answer: a
    explanation: Un tas encore chaud brûlerait vos plants. Il doit mûrir au moins trois mois.
  - id: q2
    kind: situation
    card: beds
    prompt: La saison des pluies arrive. Comment faites-vous vos planches ?
    options:
      a: Creusées, pour garder l'eau.
      b: Hautes, bien surélevées.
      c: Plates, au niveau des allées.
    answer: b
    explanation: Sur une planche haute, l'eau s'en va et les racines respirent.
  - id: q3
    kind: recall
    card: spread
    prompt: Quand mettez-vous le compost mûr sur la planche ?
    options:
      a: À la floraison.
      b: Quand les feuilles jaunissent.
      c: Avant de planter.
    answer: c
    explanation: Mélangé à la terre, le compost nourrit les plants dès le premier jour.
  - id: q4
    kind: situation
    card: fertiliser
    safety: true
    prompt: Vous apportez l'engrais à vos tomates. Où le mettez-vous ?
    options:
      a: Sous terre, à une main de la tige.
      b: En petit tas, bien serré contre la tige.
      c: À la volée, sur les feuilles.
    answer: a
    explanation: L'engrais brûle la tige et les feuilles qu'il touche.
  - id: q5
    kind: situation
    card: fresh
    safety: true
    prompt: Un voisin vous donne des fientes fraîches de poules. Où les mettez-vous ?
    options:
      a: Au pied des tomates.
      b: Dans le tas de compost.
      c: Sur la planche de gboma.
    answer: b
    explanation: Les fientes fraîches brûlent les plants et apportent des microbes.
  - id: q6
    kind: situation
    card: fertiliser
    safety: true
    prompt: Vos tomates ont beaucoup de feuilles et peu de fruits. Quelle est la cause probable ?
    options:
      a: Elles manquent encore d'urée.
      b: Le compost était trop mûr.
      c: Elles ont eu trop d'urée.
    answer: c
    explanation: Trop d'urée fait pousser les feuilles à la place des fruits.
  - id: q7
    kind: recall
    card: heap
    prompt: Comment reconnaissez-vous un compost mûr ?
    options:
      a: Il est noir, froid, et sent la terre.
      b: Il est chaud et il fume.
      c: Il sent fort le fumier.
    answer: a
    explanation: Un tas qui chauffe ou qui sent fort doit encore attendre.
