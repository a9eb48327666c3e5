id: rice-pesticides
title: Se protéger des pesticides
fields:
  - lowland
  - irrigated
  - upland
review:
  status: unreviewed
  toConfirm:
    - The current bans, with the Direction de la Protection des Végétaux.
    - The first aid and the emergency number 118, with a health worker.
    - Keeping out of the field for 48 hours when the label gives no time.
references:
  - Andele et al., Pratiques phytosanitaires sur le niébé dans le canton d'Akparé, Togo. https://www.ajol.info/index.php/jrsul/article/view/206945
  - RIGK, Triple rinsing (after the FAO/WHO container guidelines). http://rigk.ro/en/triple-rinsing.html?page=38&language=2
  - Hesperian, A Community Guide to Environmental Health, treatment for pesticide poisoning. https://iiab.me/modules/en-hesperian_health/en_cgeh_2012_full/page272.html
  - "Pesticides: poisoning (farm information leaflet). http://www.fastonline.org/CD3WD_40/LSTOCK/001/SA_InfoPaks/docs/pest/pest.htm"
  - République Togolaise (2024), free emergency numbers. https://republiquetogolaise.com/securite/1212-10083-le-ministere-de-la-protection-civile-active-le-dispositif-national-de-prevention-et-d-alerte-incendie
  - Le Nouveau Reporter, ministry notice on the atrazine and paraquat ban. https://lenouveaureporter.com/le-ministre-bataka-convie-les-citoyens-a-signaler-la-presence-de-latrazine-et-le-paraquat-sur-le-sol-togolais
  - Journal du Togo, ministerial order banning glyphosate. https://journaldutogo.com/?p=31123
  - Réussir, Le Togo s'interdit le glyphosate. https://www.reussir.fr/lesmarches/le-togo-sinterdit-le-glyphosate
pictures:
  unprotected: Un homme pulvérise pieds nus et bras nus, le nuage touchant sa peau et son visage, avec une croix.
  sealed-can: Un bidon scellé à étiquette sans marque, avec une coche, à côté d'une bouteille de boisson remplie de produit, avec une croix.
  protection: Un adulte porte des manches longues, un pantalon par-dessus ses bottes, des gants, des lunettes et un masque, chacun marqué d'une coche.
  keep-out: Une rizière fermée par une corde, avec une famille et ses moutons qui attendent loin derrière.
  rinse: Des mains gantées rincent un bidon dans un pulvérisateur, avec le nombre 3, puis percent le bidon.
  first-aid: Trois gestes à la suite, laver un bras au savon, rincer un œil près du nombre 15, puis rejoindre un centre de santé avec l'étiquette.
  side-position: Un adulte couche sur le côté une personne sans connaissance, près d'un verre de lait et d'une bouteille d'huile rouge barrés d'une croix.
  person-scarf: Un adulte en manches courtes et sandales, un foulard sur la bouche.
  person-covered: Un adulte en manches longues, avec pantalon, bottes, gants, lunettes et masque.
  person-boots: Un adulte en manches longues et bottes, les mains et le visage nus.
  locked-box: Un adulte ganté ferme au cadenas une caisse de bidons, dans un abri éloigné de la maison et des enfants.
cards:
  - id: problem
    kind: problem
    picture: unprotected
    sentences:
      s1:
        text: Un pesticide est un poison contre les insectes, les herbes ou les maladies.
        safety: true
      s2:
        text: Il entre en vous par la peau, les yeux, le nez et la bouche.
        safety: true
      s3:
        text: Ce danger existe dans toutes les rizières.
        safety: true
  - id: why
    kind: why
    picture: sealed-can
    sentences:
      s4:
        text: Un empoisonnement peut coûter tous vos sacs, et même la vie.
        safety: true
      s5:
        text: Traitez en dernier recours, après l'avis du conseiller.
        safety: true
      s6:
        text: Achetez un produit autorisé pour le riz, scellé, avec une étiquette en français.
        safety: true
      s7:
        text: "Refusez le glyphosate, le paraquat et l'atrazine : ils sont interdits au Togo."
        safety: true
  - id: clothing
    kind: step
    picture: protection
    sentences:
      s8:
        text: Avant d'ouvrir le bidon, mettez des manches longues et un pantalon par-dessus vos bottes.
        safety: true
      s9:
        text: Ajoutez des gants pour produits chimiques, des lunettes et le masque indiqué sur l'étiquette.
        safety: true
      s34:
        text: Un foulard ne suffit pas.
        safety: true
      s10:
        text: Éloignez du produit et de ces habits les enfants et les femmes enceintes ou allaitantes.
        safety: true
  - id: spraying
    kind: step
    picture: keep-out
    sentences:
      s11:
        text: "Faites-vous lire l'étiquette : elle fixe la dose et l'attente avant la récolte."
        safety: true
      s35:
        text: Ne dépassez jamais cette dose, et ne mélangez pas les produits.
        safety: true
      s12:
        text: Traitez par temps frais, sec et sans vent, loin des points d'eau et des maisons.
        safety: true
      s13:
        text: Travaillez sans manger, boire ni fumer, et ne débouchez jamais l'appareil avec la bouche.
        safety: true
      s14:
        text: Après le traitement, interdisez le champ le temps indiqué, ou 48 heures si rien n'est écrit.
        safety: true
  - id: cleaning
    kind: step
    picture: rinse
    sentences:
      s15:
        text: Rincez le bidon vide 3 fois, en versant l'eau dans le pulvérisateur.
        safety: true
      s16:
        text: Percez-le et rapportez-le au vendeur, sans jamais le réutiliser ni le brûler.
        safety: true
      s17:
        text: Lavez-vous au savon, et lavez vos habits à part, loin du canal.
        safety: true
  - id: first-aid
    kind: step
    picture: first-aid
    sentences:
      s18:
        text: Si le produit touche la peau, enlevez les habits et lavez à l'eau et au savon.
        safety: true
      s19:
        text: S'il touche les yeux, rincez-les 15 minutes à l'eau propre, puis allez au centre de santé.
        safety: true
      s20:
        text: Si vous l'avez respiré, allez à l'air pur.
        safety: true
      s21:
        text: Maux de tête, vertiges, sueurs, bave, vomissements ou souffle court signalent un empoisonnement.
        safety: true
      s36:
        text: Allez aussitôt au centre de santé, avec l'étiquette.
        safety: true
      s22:
        text: Sans transport, appelez les pompiers au 118.
        safety: true
  - id: mistake
    kind: mistake
    picture: side-position
    sentences:
      s23:
        text: Si quelqu'un avale du produit, ne le faites pas vomir.
        safety: true
      s24:
        text: Ne donnez ni lait, ni huile rouge, ni alcool.
        safety: true
      s25:
        text: S'il est sans connaissance, couchez-le sur le côté, sans rien lui donner.
        safety: true
      s26:
        text: Emmenez-le aussitôt au centre de santé, même s'il semble aller bien.
        safety: true
  - id: recap
    kind: recap
    picture: protection
    sentences:
      s27: Retenez trois choses.
      s28:
        text: Traitez en dernier recours, jamais avec un produit du coton.
        safety: true
      s29:
        text: Couvrez tout votre corps.
        safety: true
      s30:
        text: Au moindre malaise, allez au centre de santé.
        safety: true
  - id: task
    kind: task
    picture: locked-box
    sentences:
      s31:
        text: Aujourd'hui, avec des gants, rassemblez vos produits sans les ouvrir.
        safety: true
      s32:
        text: Enfermez-les à clé, loin des enfants, des lits et de la nourriture.
        safety: true
      s33:
        text: Demandez au conseiller où rendre les produits interdits.
        safety: true
quiz:
  - id: q1
    kind: situation
    card: clothing
    safety: true
    prompt: Trois personnes vont préparer un produit. Laquelle est bien protégée ?
    options:
      a:
        text: Cette personne.
        picture: person-scarf
      b:
        text: Cette personne.
        picture: person-covered
      c:
        text: Cette personne.
        picture: person-boots
    answer: b
    explanation: Il faut couvrir la peau, les yeux, le nez et la bouche.
  - id: q2
    kind: situation
    card: why
    safety: true
    prompt: On vous propose un produit dans une bouteille de boisson. Que faites-vous ?
    options:
      a: Je le refuse.
      b: Je le sens pour le reconnaître.
      c: Je l'essaie sur un petit coin.
    answer: a
    explanation: Sans étiquette, la dose est inconnue. Et un enfant pourrait le boire.
  - id: q3
    kind: situation
    card: mistake
    safety: true
    prompt: Un enfant a avalé du produit. Que faites-vous ?
    options:
      a: Je le fais vomir.
      b: Je lui donne du lait.
      c: Je l'emmène aussitôt au centre de santé.
    answer: c
    explanation: Vomir peut abîmer ses poumons, et le lait ne soigne pas. Partez avec l'étiquette.
  - id: q4
    kind: situation
    card: first-aid
    safety: true
    prompt: Du produit gicle dans votre œil. Que faites-vous d'abord ?
    options:
      a: Je frotte avec mon pagne.
      b: Je termine le travail avant de me laver.
      c: Je rince 15 minutes à l'eau propre.
    answer: c
    explanation: L'eau enlève le poison. Allez ensuite au centre de santé, avec l'étiquette.
  - id: q5
    kind: situation
    card: cleaning
    safety: true
    prompt: Votre bidon est vide et rincé 3 fois. Qu'en faites-vous ?
    options:
      a: Je le perce et je le rapporte.
      b: Je le brûle.
      c: Je le garde pour transporter de l'eau.
    answer: a
    explanation: Même rincé, un bidon reste dangereux. Percé, il ne servira plus.
  - id: q6
    kind: situation
    card: first-aid
    safety: true
    prompt: Pendant le traitement, vous avez des vertiges et des sueurs. Que faites-vous ?
    options:
      a: J'arrête et je vais au centre de santé.
      b: Je finis le casier.
      c: Je bois de l'huile rouge.
    answer: a
    explanation: Ce sont des signes d'empoisonnement. Faites-vous emmener sans attendre.
  - id: q7
    kind: recall
    card: spraying
    safety: true
    prompt: Qu'est-ce qui fixe la dose et l'attente avant la récolte ?
    options:
      a: L'habitude du village.
      b: L'étiquette.
      c: Le nombre d'insectes.
    answer: b
    explanation: Chaque produit a sa dose et son délai. Faites-vous lire l'étiquette.
  - id: q8
    kind: situation
    card: spraying
    safety: true
    prompt: Vous deviez traiter, mais le vent souffle fort. Que faites-vous ?
    options:
      a: Je traite en marchant plus vite.
      b: Je traite avec un foulard sur le nez.
      c: J'attends le calme.
    answer: c
    explanation: Le vent pousse le poison sur vous, sur l'eau et vers les maisons.
  - id: q9
    kind: recall
    card: clothing
    safety: true
    prompt: Qui peut laver les habits du traitement ?
    options:
      a: L'adulte qui a fait le traitement.
      b: Un grand enfant.
      c: Une femme qui allaite.
    answer: a
    explanation: Ces habits portent du poison, très dangereux pour les enfants et les bébés.
  - id: q10
    kind: situation
    card: task
    safety: true
    prompt: Il vous reste un bidon entamé. Où le rangez-vous ?
    options:
      a: Sous mon lit.
      b: Dans un abri fermé à clé.
      c: Dans le grenier, près des sacs de riz.
    answer: b
    explanation: Sous clé, le poison n'atteint ni les enfants ni la nourriture.
