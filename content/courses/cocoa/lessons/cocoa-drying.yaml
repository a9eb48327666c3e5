id: cocoa-drying
title: Sécher et stocker
review:
  status: unreviewed
  toConfirm:
    - A mat about 1 m high, a layer of 4 to 5 cm and three stirrings a day.
    - Sacks 30 to 50 cm from walls.
    - Ten kilos of wet beans giving four dry, which rests on a weak source.
references:
  - "Extract from a chocolate textbook: fermentation and drying (copy). https://www.karelsavry.us/chocolate/previous_pagepagenext_page_4.html"
  - Cocoa Research Centre (University of the West Indies), Drying. http://crc.edu.tt/sta.uwi.edu/cru/dryingcocoa.html
  - Côte d'Ivoire coffee and cocoa authority, Normes d'exportation du cacao. http://www.cafecacao.ci/index.php?view=article&id=109%3Anormes-dexportation-du-cacao&tmpl=component&print=1&layout=default&page=&option=com_content&Itemid=180
  - Askvity, How do you dry cocoa? https://askvity.info/cocoa-processing/how-do-you-dry-cocoa-fruit
  - Chocolat Weiss, Comment sont cultivées les fèves de cacao ? https://www.chocolat-weiss.fr/fr/faqs/la-fabrication-des-chocolats-weiss-/comment-sont-cultivees-les-feves-de-cacao-.html
  - Cros et al. (CIRAD, 2010), Source of polycyclic aromatic hydrocarbon contamination of cocoa beans. http://publications.cirad.fr/une_notice.php?dk=560473
  - Médiaterre, report on Cameroon's campaign against drying cocoa on tarmac (2013). http://mediaterre.org/commerce/actu,20130212101644,6.html
  - Codex CAC/RCP 72-2013, Code of practice for the prevention and reduction of ochratoxin A contamination in cocoa (copy). https://docslib.org/doc/678803/recommended-international-code-of-practice
  - Cocoa Research Centre (University of the West Indies), Storage. http://crc.edu.tt/sta.uwi.edu/cru/Storage.html
pictures:
  mould: Un sac de cacao ouvert et taché d'humidité, avec une loupe sur une fève coupée pleine de moisissure blanche.
  weight: Une bassine de fèves humides marquée 10 kg mène, par une flèche sous le soleil, à un tas de fèves sèches marqué 4 kg.
  mat: Une planteuse étale des fèves sur une claie marquée 1 m, à hauteur de ceinture, avec en gros plan trois doigts contre la couche de fèves.
  hand-test: Un poing serre des fèves sèches près d'une oreille, avec de petits traits de craquement et des éclats de peau.
  store: Des sacs de jute sur un plancher de lattes dans un magasin aéré, avec une flèche marquée 50 cm entre les sacs et le mur.
  road-smoke: Des fèves étalées sur une route goudronnée et des fèves dans la fumée d'un feu de cuisine, toutes marquées d'une croix.
  dry-mat: Des fèves étalées au soleil sur une claie à pieds.
  dry-road: Des fèves étalées au soleil sur une route goudronnée.
  dry-ground: Des fèves étalées au soleil sur la terre nue.
  stir-cover: La même claie deux fois, remuée à la main sous trois soleils du matin, de midi et de l'après-midi, puis couverte d'une bâche sous la lune et la pluie.
cards:
  - id: mould
    kind: problem
    picture: mould
    sentences:
      s1: Après la fermentation, vos fèves sont encore pleines d'eau.
      s2: Mal séchées, elles moisissent dans le sac.
      s3:
        text: La moisissure peut y laisser un poison, qu'un nouveau séchage n'enlève pas.
        safety: true
      s38:
        text: Retirez donc toute fève moisie.
        safety: true
  - id: weight
    kind: why
    picture: weight
    sentences:
      s4: En séchant, 10 kg de fèves fraîches donnent environ 4 kg de cacao.
      s5: "C'est normal : c'est surtout de l'eau qui part."
      s6: Vendre humide pour peser plus ne rapporte rien.
      s7: L'acheteur baisse le prix, ou refuse le sac.
  - id: mat
    kind: step
    picture: mat
    sentences:
      s8: Séchez au soleil sur une claie, une natte posée sur des pieds.
      s9: Montez-la à un mètre, à hauteur de ceinture, loin des animaux.
      s10: Étalez les fèves sur 4 à 5 cm, l'épaisseur de trois doigts.
      s11: Par temps gris, faites une couche plus mince.
  - id: stir
    kind: step
    picture: stir-cover
    sentences:
      s12: Remuez au moins le matin, à midi et l'après-midi.
      s13: Retirez les débris, ainsi que les fèves plates ou moisies.
      s14: Couvrez avec une bâche chaque nuit, et avant la pluie.
      s15: Le séchage prend une à deux semaines.
  - id: test
    kind: step
    picture: hand-test
    sentences:
      s16: Le soir, serrez une poignée de fèves refroidies près de votre oreille.
      s17: Bien sèches, elles craquent, et leur peau se casse.
      s18: Faites confirmer par l'appareil de la coopérative, qui mesure l'eau.
      s19: L'appareil doit marquer environ 7 pour cent, et jamais plus de 8.
      s20: Ne mélangez pas un lot sec avec un lot humide.
  - id: store
    kind: step
    picture: store
    sentences:
      s21: Mettez les fèves sèches et froides dans des sacs de jute propres.
      s22: Posez les sacs sur des lattes de bois, à une largeur de main du sol.
      s37: Laissez 50 cm, un demi-pas, entre les sacs et les murs.
      s23:
        text: Gardez le magasin sec et aéré, sans feu, carburant, engrais ni pesticide.
        safety: true
      s24:
        text: Ne mettez jamais d'insecticide sur les fèves.
        safety: true
      s25: Vendez dans les deux mois.
  - id: smoke
    kind: mistake
    picture: road-smoke
    sentences:
      s26:
        text: Pour aller vite, certains sèchent sur le goudron ou au-dessus du feu.
        safety: true
      s27:
        text: Le goudron et la fumée laissent sur les fèves des produits dangereux.
        safety: true
      s28: Sur la terre nue, elles prennent l'humidité et la saleté.
      s29: Gardez-les toujours sur la claie.
  - id: recap
    kind: recap
    picture: store
    sentences:
      s30: Retenez trois choses.
      s31: Séchez sur une claie, loin de la fumée.
      s32: Mettez en sac des fèves froides, qui craquent.
      s33: Gardez les sacs loin du sol et des murs.
  - id: task
    kind: task
    picture: hand-test
    sentences:
      s34: Pour votre prochain lot, serrez une poignée de fèves chaque soir.
      s35: Quand elles craquent, portez-en à la coopérative.
      s36: Comparez votre avis avec celui de l'appareil.
quiz:
  - id: q1
    kind: situation
    card: mat
    prompt: Votre cacao a fini de fermenter. Où le séchez-vous ?
    options:
      a: { text: À cet endroit., picture: dry-road }
      b: { text: À cet endroit., picture: dry-mat }
      c: { text: À cet endroit., picture: dry-ground }
    answer: b
    explanation: Sur une claie, les fèves restent propres et l'air passe dessous.
  - id: q2
    kind: situation
    card: mat
    prompt: Le ciel reste gris depuis deux jours. Comment étalez-vous les fèves ?
    options:
      a: En couche plus épaisse.
      b: En petits tas.
      c: En couche plus mince.
    answer: c
    explanation: Une couche mince sèche mieux quand le soleil manque.
  - id: q3
    kind: situation
    card: stir
    prompt: La nuit tombe sur votre claie. Que faites-vous ?
    options:
      a: Je couvre les fèves.
      b: Je les laisse à découvert.
      c: J'allume un feu dessous.
    answer: a
    explanation: La bâche protège les fèves de la rosée et de la pluie.
  - id: q4
    kind: recall
    card: stir
    prompt: Vos fèves sont sur la claie. Quand les remuez-vous ?
    options:
      a: Plusieurs fois par jour.
      b: Tous les trois jours.
      c: Le dernier jour.
    answer: a
    explanation: Remuées souvent, les fèves sèchent toutes ensemble.
  - id: q5
    kind: situation
    card: test
    prompt: Vous serrez une poignée de fèves refroidies. Quel signe montre qu'elles sont sèches ?
    options:
      a: Elles collent entre elles.
      b: Elles restent souples.
      c: Elles craquent.
    answer: c
    explanation: Les fèves sèches craquent. L'appareil de la coopérative le confirme.
  - id: q6
    kind: situation
    card: store
    prompt: Vos fèves sont sèches, mais encore chaudes. Que faites-vous ?
    options:
      a: Je les laisse d'abord refroidir.
      b: Je les mets vite en sac.
      c: Je les mouille un peu.
    answer: a
    explanation: Des fèves chaudes transpirent dans le sac, puis moisissent.
  - id: q7
    kind: recall
    card: store
    prompt: Quel sac convient pour garder le cacao ?
    options:
      a: Un sac en plastique.
      b: Un sac d'engrais bien lavé.
      c: Un sac de jute propre.
    answer: c
    explanation: Le jute laisse passer l'air autour des fèves.
  - id: q8
    kind: situation
    card: store
    prompt: Vous rangez vos sacs au magasin. Où les posez-vous ?
    options:
      a: Sur le sol, au milieu.
      b: Contre le mur du fond.
      c: Sur des lattes, loin du mur.
    answer: c
    explanation: L'air doit passer sous les sacs et tout autour.
  - id: q9
    kind: situation
    card: store
    safety: true
    prompt: Vous voyez des insectes dans un sac. Un voisin propose son insecticide. Que faites-vous ?
    options:
      a: J'en mets sur les fèves.
      b: Je refuse ce produit.
      c: J'en mets sur le sac.
    answer: b
    explanation: L'insecticide empoisonnerait le cacao, que des gens vont manger.
  - id: q10
    kind: situation
    card: mould
    safety: true
    prompt: Des fèves ont moisi sur la claie. Qu'en faites-vous ?
    options:
      a: Je les sèche de nouveau.
      b: Je les retire du lot.
      c: Je les frotte bien.
    answer: b
    explanation: Même séchée de nouveau, une fève moisie peut rester dangereuse.
