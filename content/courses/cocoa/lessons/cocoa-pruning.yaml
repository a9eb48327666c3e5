id: cocoa-pruning
title: Tailler le cacaoyer
review:
  status: unreviewed
  toConfirm:
    - A fork at 1.5 to 2 m and a height of 3 to 4 m, which rest on weak sources.
    - Removing at most a quarter of the foliage at once, and lowering tall trees over 2 to 3 years.
references:
  - CAYAT, Nettoyer régulièrement la plantation. https://cayat-ci.com/detail-blog.php?id=10
  - "Association du cacaoyer avec le palmier ou le cocotier, systèmes innovants: conduite des arbres (copy). https://123dok.net/article/conduite-arbres-association-cacaoyer-palmier-cocotier-syst%C3%A8mes-innovant.qo5oveek"
  - "Carib Beans Plants, Theobroma cacao: taille. https://carib-beans-plants.com/accueil/fiches-de-plantes/theobroma-cacao-taille"
  - Le cacaoyer (historical handbook), page 86. https://issuu.com/scduag/docs/fra11113/98
  - Nitidæ, Guide sur la réhabilitation et la replantation des vieilles cacaoyères (presentation). https://www.nitidae.org/actualites/le-guide-sur-la-rehabilitation-et-la-replantation-des-vieilles-cacaoyeres-est-disponible
  - "Field observations on the cacao mirids in the Gold Coast: damage (Bulletin of Entomological Research). https://homsy-staging.cambridgecore.org/core/journals/bulletin-of-entomological-research/article/field-observations-on-the-cacao-mirids-sahlbergella-singularis-hagl-and-distantiella-theobroma-dist-in-the-gold-coast/2E8F2424AC692B0A480B48D23DC918CB"
pictures:
  tangled: Un cacaoyer très haut à quatre troncs, aux branches emmêlées et pendantes, avec de rares cabosses hors de portée d'un planteur.
  before-after: Le même cacaoyer avant la taille, touffu et plein de gourmands, puis après, avec un tronc dégagé couvert de cabosses sous un toit de feuilles continu.
  shape: Un cacaoyer à un tronc et quatre branches, dont la fourche arrive à la tête d'une planteuse, avec une flèche de hauteur marquée de 3 à 4 m.
  sucker: Un sécateur coupe au ras du tronc un gourmand qui monte tout droit, sous des branches étalées sur les côtés.
  branches: Un planteur au sol tient une scie à long manche devant un cacaoyer où des pointillés marquent une branche morte, une branche pendante et une branche rentrante.
  open-crown: Deux cacaoyers sous le soleil, l'un au toit de feuilles fermé avec une coche, l'autre au sommet grand ouvert et aux rameaux brûlés avec une croix.
  cut-clean: Un tronc de cacaoyer avec une petite coupe lisse, au ras de l'écorce.
  cut-stub: Un tronc de cacaoyer d'où dépasse un long bout de pousse coupée.
  cut-torn: Un tronc de cacaoyer avec une longue bande d'écorce partie sous la coupe.
  tools: Sous un premier nuage de pluie, un planteur debout au sol avec une scie à long manche et un sécateur porte une coche, à côté d'un adulte grimpé dans un cacaoyer, marqué d'une croix.
cards:
  - id: tangled
    kind: problem
    picture: tangled
    sentences:
      s1: Sans taille, le cacaoyer fait du bois au lieu de faire des cabosses.
      s2: Il monte trop haut et ses branches s'emmêlent.
      s3: L'air ne passe plus, et la pourriture s'installe.
  - id: gain
    kind: why
    picture: before-after
    sentences:
      s4: Chaque cabosse pourrie ou trop haute manque dans votre sac.
      s5: Un arbre taillé sèche vite après la pluie, et se récolte depuis le sol.
      s6: "Ce travail coûte peu de francs : il demande surtout votre temps."
  - id: shape
    kind: step
    picture: shape
    sentences:
      s7: Formez l'arbre pendant ses trois premières années.
      s8: Gardez un seul tronc, avec 3 à 5 grosses branches.
      s9: "Elles partent du tronc vers la hauteur de votre tête : c'est la fourche."
      s36: La bonne fourche est entre un mètre et demi et deux mètres du sol.
      s10: Si cette fourche est trop basse, laissez monter une pousse forte pour la remplacer.
  - id: suckers
    kind: step
    picture: sucker
    sentences:
      s11: Le gourmand est une pousse qui monte tout droit sur le tronc.
      s12: Il prend la sève, la nourriture dont les cabosses ont besoin.
      s13: Coupez-le encore tendre, au ras du tronc, sans déchirer l'écorce.
      s14: Si vous laissez un bout, il repousse en bouquet.
      s38: "Ne raclez pas le tronc : c'est là que sortent les fleurs."
      s15: Repassez souvent pendant les pluies.
  - id: season
    kind: step
    picture: tools
    sentences:
      s16: Faites la grande taille en mars ou avril, après la récolte et avant les fleurs.
      s17: Si les arbres ont encore soif, attendez le retour des pluies.
      s18: Prenez un sécateur, ces gros ciseaux à branches, et une scie à long manche.
      s37: Gardez-les propres et bien aiguisés.
      s19:
        text: Travaillez depuis le sol, sans grimper, et éloignez les enfants.
        safety: true
  - id: order
    kind: step
    picture: branches
    sentences:
      s20: Enlevez d'abord le bois mort ou malade.
      s21: Coupez ensuite les petites branches qui pendent, s'emmêlent ou poussent vers l'intérieur.
      s22: Entaillez une grosse branche par-dessous, avant de la scier par-dessus.
      s23: Gardez l'arbre à 3 ou 4 m, deux fois la hauteur d'un adulte.
      s24: Abaissez un vieil arbre peu à peu, sur deux ou trois ans.
  - id: roof
    kind: mistake
    picture: open-crown
    sentences:
      s25: L'erreur, c'est de trop couper et d'ouvrir le sommet.
      s26: Le soleil entre, et les mirides, ces insectes piqueurs, arrivent.
      s27: Enlevez au plus un quart des feuilles à la fois.
      s28: Au sol, vous devez voir seulement de petites taches de soleil.
  - id: recap
    kind: recap
    picture: shape
    sentences:
      s29: Retenez trois choses.
      s30: Gardez un seul tronc, sans gourmands.
      s31: Faites la grande taille au retour des pluies.
      s32: Laissez de l'air dessous, et un toit de feuilles dessus.
  - id: task
    kind: task
    picture: before-after
    sentences:
      s33: À la bonne saison, taillez dix arbres.
      s34: Attachez un ruban à dix autres, que vous laissez sans taille.
      s35: À la récolte, comptez les cabosses saines de chaque côté.
quiz:
  - id: q1
    kind: recall
    card: shape
    prompt: Combien de troncs garde-t-on sur un cacaoyer ?
    options:
      a: Deux ou trois.
      b: Un seul.
      c: Le plus possible.
    answer: b
    explanation: Un seul tronc laisse passer l'air et nourrit mieux ses cabosses.
  - id: q2
    kind: situation
    card: suckers
    prompt: Une pousse monte tout droit sur le tronc d'un arbre bien formé. Que faites-vous ?
    options:
      a: Je la coupe au ras du tronc.
      b: Je la laisse grandir.
      c: Je coupe sa pointe.
    answer: a
    explanation: C'est un gourmand. Il prend la sève des cabosses.
  - id: q3
    kind: situation
    card: suckers
    prompt: Vous avez enlevé trois gourmands. Quelle coupe est réussie ?
    options:
      a: { text: Cette coupe., picture: cut-stub }
      b: { text: Cette coupe., picture: cut-torn }
      c: { text: Cette coupe., picture: cut-clean }
    answer: c
    explanation: Un bout laissé repousse en bouquet, et une écorce déchirée guérit mal.
  - id: q4
    kind: recall
    card: season
    prompt: Quel est le bon moment pour la grande taille ?
    options:
      a: En plein harmattan.
      b: Au retour des pluies.
      c: Au milieu de la récolte.
    answer: b
    explanation: En mars ou avril, la récolte est finie et la pluie aide l'arbre à repartir.
  - id: q5
    kind: situation
    card: order
    prompt: Vous commencez à tailler un arbre. Que coupez-vous en premier ?
    options:
      a: Le bois mort.
      b: Les branches du sommet.
      c: Les plus grosses branches.
    answer: a
    explanation: Le bois mort ne produit rien, et il peut garder des maladies.
  - id: q6
    kind: situation
    card: season
    safety: true
    prompt: Une branche à couper est trop haute pour votre bras. Que faites-vous ?
    options:
      a: Je prends un outil à long manche.
      b: Je grimpe dans l'arbre.
      c: Je fais monter un enfant.
    answer: a
    explanation: On taille depuis le sol, pour éviter les chutes.
  - id: q7
    kind: situation
    card: roof
    prompt: Vous avez fini de tailler. Que devez-vous voir au sol ?
    options:
      a: Du soleil partout.
      b: De grands ronds de plein soleil.
      c: De petites taches de soleil.
    answer: c
    explanation: Le toit de feuilles doit rester fermé, sinon les mirides arrivent.
  - id: q8
    kind: situation
    card: shape
    prompt: Un jeune cacaoyer fait sa fourche à hauteur du genou. Que faites-vous ?
    options:
      a: Je l'arrache.
      b: Je laisse monter une pousse forte.
      c: Je le garde aussi bas.
    answer: b
    explanation: Cette pousse fera une nouvelle fourche, plus haut.
  - id: q9
    kind: situation
    card: season
    prompt: En mars, vos arbres souffrent encore de la sécheresse. Que faites-vous ?
    options:
      a: Je taille fort tout de suite.
      b: Je coupe tous les sommets.
      c: J'attends les pluies.
    answer: c
    explanation: Un arbre qui a soif supporte mal la taille.
  - id: q10
    kind: situation
    card: order
    prompt: Vous devez enlever une grosse branche. Comment commencez-vous ?
    options:
      a: Je l'entaille dessous.
      b: Je la scie dessus.
      c: Je tire fort pour la casser.
    answer: a
    explanation: Ainsi, la branche tombe sans arracher l'écorce.
