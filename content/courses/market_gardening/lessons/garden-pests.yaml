id: garden-pests
title: Protéger les légumes sans s'empoisonner
review:
  status: unreviewed
  toConfirm:
    - The signs and first responses for leaf curl virus, bacterial wilt, leaf miners and mites.
    - That the drawn symptoms are true enough to recognise in a garden.
    - The example price of 5,000 francs for a bottle of pesticide, which has no source.
    - The first responses to fruit and leaf spots, onion thrips and okra flea beetles.
    - Keeping the tomato family off a wilted bed for at least 3 years.
    - A health worker has to check the first aid.
references:
  - "Togo Ministry of Agriculture / ICAT, Techniques culturales de la tomate. https://agriculture.gouv.tg/techniques-culturales-de-la-tomate-2"
  - "Mensah, Mawussi and Karou, Gestion des pesticides sur les périmètres maraîchers de la zone côtière du Togo. https://www.ajol.info/index.php/jrsul/article/view/217360"
  - "Adjrah et al. 2013, Survey of pesticide application on vegetables in the Littoral area of Togo. http://www.aaem.pl/Survey-of-pesticide-application-on-vegetables-in-the-Littoral-area-of-Togo,72004,0,2.html"
  - "RIGK, Triple rinsing (after the FAO/WHO container guidelines). http://rigk.ro/en/triple-rinsing.html?page=38&language=2"
  - "Hesperian, A Community Guide to Environmental Health, treatment for pesticide poisoning. https://iiab.me/modules/en-hesperian_health/en_cgeh_2012_full/page272.html"
  - "Pesticides: poisoning (farm information leaflet). http://www.fastonline.org/CD3WD_40/LSTOCK/001/SA_InfoPaks/docs/pest/pest.htm"
pictures:
  under-the-leaf: Une main retourne une feuille de tomate trouée et découvre des mouches blanches, des pucerons et une chenille, avec une coccinelle et une araignée marquées d'une coche.
  curl-and-wilt: Deux plants de tomate sont côte à côte, l'un aux petites feuilles jaunes enroulées, l'autre fané mais tout vert sur une terre humide.
  remove-by-hand: Une maraîchère met dans un seau des tomates percées et des feuilles tachées, sous un plant attaché à un piquet sur un sol propre.
  protected-adult: Un adulte porte gants, lunettes, masque, manches longues et pantalon sur les bottes, tandis qu'une femme enceinte et un enfant restent loin derrière la clôture.
  first-aid: Trois scènes montrent un bras lavé au savon, un œil rincé près du nombre 15, et une étiquette apportée au centre de santé.
  waiting-days: Une file de soleils va d'un pulvérisateur à un panier de gboma coché, avec un panier barré d'une croix sous chaque soleil.
  other-signs: Quatre gros plans montrent une tomate à tache creuse, une feuille d'oignon rayée d'argent, une feuille de gombo criblée de trous et une feuille de gboma piquetée sous une fine toile.
  tempted: Devant des plants aux feuilles trouées et jaunies, un maraîcher pense, dans une bulle, à un flacon à tête de mort.
cards:
  - id: spraying-blind
    kind: problem
    picture: tempted
    sentences:
      s1: Vos plants ont des feuilles trouées, jaunes ou fanées.
      s2: Vous pensez au pesticide, le produit de traitement.
      s3: { text: "Mais c'est un poison, pour vous et pour vos clients.", safety: true }
  - id: cost
    kind: why
    picture: curl-and-wilt
    sentences:
      s4: Un flacon inutile vous coûte par exemple 5 000 francs.
      s5: Certains plants de tomate ont de petites feuilles jaunes et enroulées.
      s6: D'autres fanent d'un coup, encore verts, sur une terre humide.
      s7: Aucun produit ne guérit ces deux maladies.
      s8: Arrachez vite ces plants, pour sauver les autres.
      s37: Là où ils fanent, évitez tomate, piment et gboma pendant au moins trois ans.
  - id: inspect
    kind: step
    picture: under-the-leaf
    sentences:
      s9: "Regardez souvent sous les feuilles : les insectes s'y cachent."
      s10: Laissez vivre les coccinelles et les araignées.
      s11: Elles mangent ces insectes.
  - id: by-hand
    kind: step
    picture: remove-by-hand
    sentences:
      s12: Enlevez les chenilles, les feuilles attaquées et les fruits percés.
      s13: Enterrez-les loin des planches.
      s14: Si l'attaque continue, montrez une feuille au conseiller.
  - id: other-pests
    kind: step
    picture: other-signs
    sentences:
      s38: Contre les taches, attachez les tomates à des piquets, loin du sol.
      s39: Si l'oignon porte des traits argentés, arrosez plus régulièrement.
      s40: Si le gombo est tout troué, couvrez les jeunes plants d'un filet.
      s41: { text: "Retirez les feuilles de gboma couvertes de fines toiles : l'insecticide aggrave souvent cette attaque.", safety: true }
  - id: product
    kind: step
    picture: protected-adult
    sentences:
      s15: { text: "S'il faut traiter, prenez un produit autorisé au Togo pour ce légume.", safety: true }
      s42: { text: "Respectez la dose de l'étiquette, sans mélanger les produits.", safety: true }
      s16: { text: "N'utilisez jamais un produit du coton, ni l'eau de tabac.", safety: true }
      s17: { text: "Portez gants, bottes, habits longs, lunettes et vrai masque, même pour le neem.", safety: true }
      s18: { text: "Éloignez les enfants, les femmes enceintes et celles qui allaitent.", safety: true }
      s19: { text: "Rincez trois fois le flacon vide, en versant l'eau dans le pulvérisateur.", safety: true }
      s43: { text: "Percez-le, et ne le réutilisez jamais.", safety: true }
  - id: accident
    kind: step
    picture: first-aid
    sentences:
      s20: { text: "Si le produit vous touche, déshabillez-vous et lavez-vous au savon.", safety: true }
      s21: { text: "Rincez un œil touché pendant 15 minutes, à l'eau propre.", safety: true }
      s22: { text: "Si quelqu'un avale du produit, ne le faites pas vomir.", safety: true }
      s23: { text: "Ne donnez ni lait, ni huile, ni alcool.", safety: true }
      s24: { text: "Dans tous ces cas, allez immédiatement au centre de santé, avec l'étiquette.", safety: true }
  - id: waiting
    kind: mistake
    picture: waiting-days
    sentences:
      s25: { text: "L'erreur grave, c'est de traiter la veille du marché.", safety: true }
      s26: { text: "Faites lire l'étiquette, qui donne les jours à attendre avant la récolte.", safety: true }
      s27: { text: "Si vous devez cueillir plus tôt, n'utilisez pas ce produit.", safety: true }
      s28: { text: "Attention au gboma, à l'adémè et au gombo, que l'on cueille souvent.", safety: true }
      s29: { text: "Laver les légumes ne remplace pas l'attente.", safety: true }
  - id: recap
    kind: recap
    picture: remove-by-hand
    sentences:
      s30: Retenez trois choses.
      s31: Enlevez d'abord à la main les parties attaquées.
      s32: { text: "Demandez conseil et protégez-vous avant de traiter.", safety: true }
      s33: { text: "Respectez les jours d'attente avant de cueillir.", safety: true }
  - id: task
    kind: task
    picture: under-the-leaf
    sentences:
      s34: Cette semaine, retournez les feuilles de vingt plants.
      s35: Comptez les plants attaqués ou malades.
      s36: Comptez aussi les coccinelles et les araignées.
quiz:
  - id: q1
    kind: situation
    card: cost
    prompt: Un plant de tomate fane d'un coup, encore vert, sur une terre humide. Que faites-vous ?
    options:
      a: Je traite contre les insectes.
      b: Je lui donne de l'engrais.
      c: J'arrache ce plant.
    answer: c
    explanation: Aucun produit ne guérit cette maladie. Arracher le plant protège les autres.
  - id: q2
    kind: situation
    card: inspect
    prompt: Vous trouvez des coccinelles sur votre gombo. Que faites-vous ?
    options:
      a: Je les laisse vivre.
      b: Je les écrase.
      c: Je traite toute la planche.
    answer: a
    explanation: Les coccinelles mangent les insectes qui abîment vos légumes.
  - id: q3
    kind: situation
    card: by-hand
    prompt: Plusieurs tomates sont percées de petits trous. Qu'en faites-vous ?
    options:
      a: Je les jette dans l'allée.
      b: Je les enterre loin des planches.
      c: Je les laisse sur le plant.
    answer: b
    explanation: Un fruit percé peut cacher une chenille. Laissé au jardin, il étend l'attaque.
  - id: q4
    kind: recall
    card: product
    safety: true
    prompt: S'il faut traiter le gboma, quel produit choisissez-vous ?
    options:
      a: Un produit vendu pour le coton.
      b: Le produit qui reste chez le voisin.
      c: Un produit autorisé au Togo pour le gboma.
    answer: c
    explanation: Un autre produit peut empoisonner ceux qui mangent vos légumes.
  - id: q5
    kind: situation
    card: waiting
    safety: true
    prompt: Vous cueillez demain. L'étiquette du produit demande plusieurs jours d'attente. Que faites-vous ?
    options:
      a: Je renonce à ce produit.
      b: Je traite, puis je lave les légumes.
      c: Je traite très tôt ce matin.
    answer: a
    explanation: Le poison resterait dans les légumes. Laver ne remplace pas l'attente.
  - id: q6
    kind: situation
    card: accident
    safety: true
    prompt: Un voisin a avalé du pesticide. Que faites-vous ?
    options:
      a: Je le fais vomir.
      b: Je l'emmène vite au centre de santé.
      c: Je lui donne du lait ou de l'huile rouge.
    answer: b
    explanation: Partez tout de suite, avec l'étiquette. Ne le faites pas vomir. Ne donnez ni lait, ni huile.
  - id: q7
    kind: recall
    card: product
    safety: true
    prompt: Que portez-vous pour traiter, avec vos habits longs ?
    options:
      a: Un chapeau et un foulard sur la bouche.
      b: Des bottes seulement.
      c: Gants, bottes, lunettes et masque.
    answer: c
    explanation: Le poison entre par la peau, les yeux, le nez et la bouche.
