id: cocoa-soil
title: Nourrir le sol
review:
  status: unreviewed
  toConfirm:
    - Togo's fertiliser formula and rate; the lesson gives none.
    - Two parts husk to one of poultry manure, turned every 2 to 4 weeks and ready in 3 to 4 months.
    - Spreading in a ring 60 to 100 cm from the trunk.
    - Keeping fertiliser for farms that already give 500 to 600 kg/ha, which is Ivorian advice.
references:
  - Harvest Money (Uganda), article on growing cocoa. https://harvestmoney.co.ug/?p=23770
  - How nutrient rich are decaying cocoa pod husks? The kinetics of nutrient leaching. https://discovery.researcher.life/article/how-nutrient-rich-are-decaying-cocoa-pod-husks-the-kinetics-of-nutrient-leaching/6efe4a2ff2f13d858fd247bda0a2f434
  - Laboan et al., study of composts made from cocoa pod husk, placenta and poultry manure. https://synapsesocial.com/de/papers/69a75c21c6e9836116a24a3d
  - CAYAT, Dans quel type de plantation faut-il apporter l'engrais ? https://cayat-ci.com/detail-blog.php?id=11
  - Assiri et al. (CNRA, STCP-IITA, 2012), Rentabilité économique des techniques de réhabilitation et de replantation des vieux vergers de cacaoyers. http://www.m.elewa.org/JAPS/2012/14.2/Abstract3-assiri.html
  - "Vasquez-Zambrano et al., Deriving fertiliser recommendations for cocoa: an offtake model approach. https://research.wur.nl/en/publications/deriving-fertiliser-recommendations-for-cocoa-an-offtake-model-ap"
  - Koko (CNRA, 2014), paper on updating cocoa fertiliser recommendations, Procedia Engineering 83 (copy). https://ru.scribd.com/document/354132092/1-s2-0-S1877705814011205-main-pdf
pictures:
  tired: Des sacs de cacao s'éloignent sur un tricycle, devant des cacaoyers aux feuilles pâles sur une terre nue.
  cycle: Des flèches en cercle relient un cacaoyer au sol couvert de feuilles mortes, des coques vides, un tas de compost et un panier de compost noir.
  compost: Deux paniers de coques hachées et un panier de fientes près d'une poule mènent à un tas couvert de feuilles de bananier, à l'écart des cacaoyers.
  stick: Un tas de compost en coupe dégage de la vapeur, et une planteuse touche le bout du bâton qu'elle vient d'en retirer.
  ring: Le pied d'un cacaoyer vu de dessus, avec un anneau de compost noir marqué de 60 à 100 cm du tronc.
  order: Quatre étapes numérotées montrent l'herbe fauchée, un gourmand taillé, une cabosse brune retirée, puis un conseiller près d'un sac d'engrais.
  spread-ring: Un cacaoyer avec du compost en large anneau, à un pas du tronc.
  spread-trunk: Un cacaoyer avec du compost entassé contre le tronc.
  spread-pile: Un cacaoyer avec du compost en un seul tas, loin sur le côté.
  debt: Un planteur verse un sac d'engrais sous des cacaoyers malades envahis d'herbe, tandis que des billets s'envolent, avec une croix.
cards:
  - id: tired
    kind: problem
    picture: tired
    sentences:
      s1: Chaque sac de cacao emporte un peu de la nourriture du sol.
      s2: Si rien ne revient, la terre se fatigue.
      s3: D'année en année, les feuilles pâlissent et les cabosses diminuent.
  - id: free
    kind: why
    picture: cycle
    sentences:
      s4: Votre champ produit déjà un engrais qui ne coûte pas un franc.
      s5: Ce sont les feuilles mortes et les coques, c'est-à-dire les cabosses vidées.
      s6: Laissez les feuilles au sol, sans les balayer ni les brûler.
      s7: "Avec les coques, faites du compost : en pourrissant, elles deviennent une terre très riche."
  - id: heap
    kind: step
    picture: compost
    sentences:
      s8: Installez le tas en dehors des cacaoyers.
      s9: Coupez les coques saines en petits morceaux.
      s10: "Écartez les cabosses pourries : leur maladie peut survivre dans le tas."
      s11: Mélangez deux paniers de coques avec un panier de fientes, les crottes de volaille.
      s12: Mouillez un peu, puis couvrez de feuilles de bananier.
  - id: turn
    kind: step
    picture: stick
    sentences:
      s13: Après une semaine, enfoncez un bâton au cœur du tas.
      s14: S'il ressort chaud, le compost travaille bien.
      s15: Retournez le tas toutes les 2 à 4 semaines.
      s16: Comptez trois ou quatre mois en tout.
      s17: Le compost est mûr quand il est noir, froid, et s'émiette dans la main.
  - id: spread
    kind: step
    picture: ring
    sentences:
      s18: Apportez le compost quand la terre est humide, au début des pluies.
      s19: Étalez-le en anneau autour de chaque arbre adulte.
      s20: Restez entre 60 cm et 1 m du tronc, environ un pas.
      s21: Recouvrez de feuilles mortes, sans piocher.
      s22: Aux jeunes plants, donnez du compost mûr, car le fumier frais les brûle.
  - id: fertiliser
    kind: step
    picture: order
    sentences:
      s23: L'engrais acheté vient en dernier.
      s24: D'abord, désherbez, taillez et luttez contre les maladies.
      s38: L'engrais convient aux champs qui donnent déjà 500 à 600 kg de cacao par hectare.
      s39: Sur un quart d'hectare, c'est une récolte d'au moins deux gros sacs.
      s25:
        text: Demandez ensuite au conseiller si l'engrais vaut la peine, lequel prendre et combien.
        safety: true
      s26:
        text: Ne mettez ni urée ni engrais du maïs sans son avis.
        safety: true
  - id: credit
    kind: mistake
    picture: debt
    sentences:
      s27: L'erreur, c'est d'emprunter pour mettre de l'engrais dans un champ mal entretenu.
      s28: Des arbres malades, trop vieux ou trop à l'ombre en profitent peu.
      s29: Le gain n'est jamais sûr, mais la dette reste.
      s30: Avant d'acheter, calculez combien de kilos de cacao paieront cet engrais.
  - id: recap
    kind: recap
    picture: cycle
    sentences:
      s31: Retenez trois choses.
      s32: Laissez les feuilles mortes au sol.
      s33: Faites du compost avec les coques saines.
      s34: Entretenez le champ avant de penser à l'engrais.
  - id: task
    kind: task
    picture: compost
    sentences:
      s35: À la prochaine récolte, gardez les coques saines.
      s36: Montez un tas de compost et couvrez-le.
      s37: Une semaine après, faites l'essai du bâton.
quiz:
  - id: q1
    kind: situation
    card: free
    prompt: Les feuilles mortes couvrent le sol de votre cacaoyère. Qu'en faites-vous ?
    options:
      a: Je les balaie dehors.
      b: Je les brûle en tas.
      c: Je les laisse.
    answer: c
    explanation: En pourrissant, les feuilles nourrissent le sol gratuitement.
  - id: q2
    kind: situation
    card: heap
    prompt: Vous montez un tas de compost. Que mélangez-vous aux fientes ?
    options:
      a: Des cabosses pourries.
      b: Toutes les coques, sans trier.
      c: Des coques saines.
    answer: c
    explanation: La maladie des cabosses pourries peut survivre dans le tas.
  - id: q3
    kind: situation
    card: heap
    prompt: Vous cherchez une place pour le compost. Où le mettez-vous ?
    options:
      a: Contre un cacaoyer.
      b: En dehors des cacaoyers.
      c: Au milieu de la cacaoyère.
    answer: b
    explanation: Près des arbres, les coques peuvent apporter la pourriture aux cabosses.
  - id: q4
    kind: situation
    card: turn
    prompt: Après une semaine, le bâton ressort chaud du tas. Que comprenez-vous ?
    options:
      a: Le compost travaille bien.
      b: Le compost est gâté.
      c: Le compost est prêt.
    answer: a
    explanation: Un tas qui chauffe se transforme. Il sera mûr une fois refroidi.
  - id: q5
    kind: recall
    card: turn
    prompt: Comment est un compost mûr ?
    options:
      a: Noir et froid.
      b: Chaud et fumant.
      c: Plein de coques dures.
    answer: a
    explanation: Un tas encore chaud ou plein de coques dures n'a pas fini de mûrir.
  - id: q6
    kind: situation
    card: spread
    prompt: Vous apportez du compost à un arbre. Comment le placez-vous ?
    options:
      a: { text: Comme ceci., picture: spread-ring }
      b: { text: Comme ceci., picture: spread-trunk }
      c: { text: Comme ceci., picture: spread-pile }
    answer: a
    explanation: En anneau, le compost nourrit les racines tout autour de l'arbre.
  - id: q7
    kind: situation
    card: fertiliser
    prompt: Votre champ est plein d'herbe et produit peu. Par quoi commencez-vous ?
    options:
      a: J'achète de l'engrais.
      b: Je désherbe et je taille.
      c: Je mets le feu.
    answer: b
    explanation: L'engrais profite peu à un champ mal entretenu.
  - id: q8
    kind: situation
    card: fertiliser
    safety: true
    prompt: Il vous reste de l'engrais du maïs. Que faites-vous pour le cacao ?
    options:
      a: Je l'étale partout.
      b: Je le donne aux jeunes plants.
      c: Je demande au conseiller.
    answer: c
    explanation: Le cacaoyer a d'autres besoins que le maïs.
  - id: q9
    kind: recall
    card: spread
    prompt: Quand apporte-t-on le compost aux arbres ?
    options:
      a: En plein harmattan.
      b: Quand la terre est humide.
      c: Quand la terre est sèche.
    answer: b
    explanation: L'eau fait descendre la nourriture vers les racines.
  - id: q10
    kind: situation
    card: credit
    prompt: On vous propose de l'engrais à crédit. Que faites-vous d'abord ?
    options:
      a: J'en prends le plus possible.
      b: Je calcule ce qu'il doit rapporter.
      c: Je commande autant que mon voisin en a pris.
    answer: b
    explanation: Le gain n'est jamais sûr, mais la dette reste.
