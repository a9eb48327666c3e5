id: cocoa-mirids
title: Les mirides et les foreurs
review:
  status: unreviewed
  toConfirm:
    - Checking every 2 weeks from July to April.
    - Togo's mirid calendar and treatment threshold; the lesson gives no threshold.
    - A loss of one bag in four, a Ghanaian figure.
references:
  - "Field observations on the cacao mirids in the Gold Coast: damage (Bulletin of Entomological Research). https://homsy-staging.cambridgecore.org/core/journals/bulletin-of-entomological-research/article/field-observations-on-the-cacao-mirids-sahlbergella-singularis-hagl-and-distantiella-theobroma-dist-in-the-gold-coast/2E8F2424AC692B0A480B48D23DC918CB"
  - TalkAg, note on cocoa mirids (Sahlbergella singularis). https://talkag.com/post/?src=30241
  - Ayenor et al. (2007), Facilitating the use of alternative capsid control methods towards sustainable production of organic cocoa in Ghana (copy). https://1library.net/document/zg697xvq-facilitating-alternative-capsid-control-methods-sustainable-production-organic.html
  - Babin et al. (CIRAD, 2010), Impact of shade on the spatial distribution of Sahlbergella singularis. https://agritrop.cirad.fr/553249/
  - "Field observations on the cacao mirids in the Gold Coast, part III: population fluctuations. https://core-prod.cambridgecore.org/core/journals/bulletin-of-entomological-research/article/field-observations-on-the-cacao-mirids-sahlbergella-singularis-hagl-and-distantiella-theobroma-dist-in-the-gold-coast-part-iii-population-fluctuations/FFEFE78E17CB211D63AB28F943B2DDD1"
  - "Adu-Acheampong et al. (CRIG, 2014), The cocoa mirid problem: evidence to support new recommendations on the timing of insecticide application. https://research.wur.nl/en/publications/the-cocoa-mirid-hemiptera-miridae-problem-evidence-to-support-new"
  - Adjaloo et al. (2013), Evaluation of breeding substrates for cocoa pollinator, Forcipomyia spp.. https://www.scirp.org/html/3-2600601_27752.htm
  - TalkAg, note on the cocoa stem borer (Eulophonotus myrmeleon). https://talkag.com/post/?src=30260
  - Kingsley-Umana et al. (2022), Outbreak, distribution and damage characteristics of cocoa stem borer in Nigeria. https://m.scirp.org/papers/116383
pictures:
  damage: Une cabosse piquée de petits points noirs sur un tronc, à côté d'un rameau mort qui garde ses feuilles brunes.
  pocket: Un groupe de cacaoyers aux sommets bruns sous une trouée de soleil, entre des cacaoyers verts abrités par de grands arbres.
  insect: Une loupe montre un miride brun ailé et son petit, rond et sans ailes, sous la queue d'une cabosse, avec un ongle pour l'échelle.
  walk: Une cacaoyère vue de dessus, traversée d'un coin à l'autre par un planteur sur un trajet en pointillés, avec des arbres entourés et le nombre 20.
  borer: Un tronc en coupe montre une chenille dans sa galerie, une main qui glisse un fil de fer dans le trou et de la sciure rougeâtre au pied.
  allies: Des fourmis rousses attrapent un miride près de leur nid de feuilles cousues, à côté d'un moucheron sur une fleur qui sort du tronc.
  pod-specks: Une cabosse verte sur un tronc, avec beaucoup de petits points noirs creux.
  pod-patch: Une cabosse verte sur un tronc, avec une seule large tache brune poudrée de blanc.
  pod-gnawed: Une cabosse verte sur un tronc, avec un gros trou qui laisse voir les fèves.
  close-gap: Une planteuse met en terre un bananier et un jeune arbre sous une trouée de soleil, entre deux cacaoyers dont les gourmands coupés sont au sol.
cards:
  - id: signs
    kind: problem
    picture: damage
    sentences:
      s1: Vos cabosses portent beaucoup de petits points noirs, un peu creux.
      s2: Des rameaux, les petites branches, meurent en gardant leurs feuilles brunes.
      s3: On accuse souvent la sécheresse.
      s4: Mais ce sont les piqûres des mirides, des insectes appelés aussi capsides.
  - id: loss
    kind: why
    picture: pocket
    sentences:
      s5: Les mirides peuvent vous prendre un sac sur quatre.
      s6: Ils attaquent souvent 20 à 30 arbres voisins.
      s7: Cela commence là où le soleil entre, par un trou dans le feuillage.
  - id: find
    kind: step
    picture: insect
    sentences:
      s8: Le miride est brun comme l'écorce.
      s9: Il mesure à peine 1 cm, comme l'ongle du petit doigt.
      s10: Ses petits sont ronds et sans ailes.
      s11: Cherchez-les tôt le matin, sous la queue des cabosses.
      s12: Regardez aussi dans les fourches, et sur les gourmands, ces pousses qui montent tout droit.
  - id: walk
    kind: step
    picture: walk
    sentences:
      s13: De juillet à avril, visitez le champ toutes les deux semaines.
      s14: Traversez-le d'un coin au coin opposé, en examinant vingt arbres.
      s15: Si vous trouvez des mirides vivants et des piqûres fraîches, appelez le conseiller.
      s16:
        text: Il vous dira s'il faut traiter, et avec quel produit autorisé.
        safety: true
      s36:
        text: Un produit contre la pourriture ne tue pas les mirides.
        safety: true
  - id: canopy
    kind: step
    picture: close-gap
    sentences:
      s17: Coupez les gourmands, car les mirides aiment ces pousses tendres.
      s18: Quand vous taillez, gardez le toit de feuilles fermé.
      s19: Là où le soleil entre déjà, plantez des bananiers et des arbres d'ombrage.
  - id: borer
    kind: step
    picture: borer
    sentences:
      s20: "De la sciure rougeâtre au pied d'un arbre annonce un autre ennemi : le foreur."
      s21: Cette chenille creuse le bois, alors agissez vite.
      s22: Cherchez son trou, et enfoncez-y un fil de fer souple.
      s23: Si une branche meurt, coupez-la sous la partie creusée et tuez la chenille.
      s24:
        text: Ne mettez jamais d'essence ni de comprimé de poison dans le trou.
        safety: true
  - id: allies
    kind: mistake
    picture: allies
    sentences:
      s25:
        text: Traiter par habitude est une erreur, car cela tue aussi vos alliés.
        safety: true
      s26: Les fourmis rousses, qui cousent leur nid dans les feuilles, mangent les mirides.
      s27: "De tout petits moucherons fécondent les fleurs : sans eux, pas de cabosses."
      s28:
        text: N'utilisez jamais un insecticide du coton sur le cacao.
        safety: true
  - id: recap
    kind: recap
    picture: insect
    sentences:
      s29: Retenez trois choses.
      s30: Cherchez les mirides tôt le matin.
      s31: Gardez le toit de feuilles fermé.
      s32:
        text: Demandez l'avis du conseiller avant tout traitement.
        safety: true
  - id: task
    kind: task
    picture: walk
    sentences:
      s33: Demain matin, examinez vingt arbres à travers le champ.
      s34: Comptez ceux qui ont des mirides, des piqûres fraîches ou des trous.
      s35: Donnez ce nombre à votre conseiller.
quiz:
  - id: q1
    kind: situation
    card: signs
    prompt: Vous examinez vos arbres. Quelle cabosse a été piquée par les mirides ?
    options:
      a: { text: Cette cabosse., picture: pod-specks }
      b: { text: Cette cabosse., picture: pod-patch }
      c: { text: Cette cabosse., picture: pod-gnawed }
    answer: a
    explanation: Les mirides laissent beaucoup de petits points noirs, un peu creux.
  - id: q2
    kind: situation
    card: find
    prompt: Vous voulez chercher les mirides. Quand allez-vous au champ ?
    options:
      a: Tôt le matin.
      b: À midi.
      c: Dans l'après-midi.
    answer: a
    explanation: Quand le soleil chauffe, les mirides se cachent. On les trouve mieux tôt le matin.
  - id: q3
    kind: recall
    card: find
    prompt: Où se cachent les mirides ?
    options:
      a: Dans la terre.
      b: À l'intérieur des fèves.
      c: Sous la queue des cabosses.
    answer: c
    explanation: "Ils s'abritent près de ce qu'ils piquent : les cabosses et les pousses tendres."
  - id: q4
    kind: situation
    card: walk
    safety: true
    prompt: Vous trouvez des mirides vivants et des piqûres fraîches. Que faites-vous ?
    options:
      a: Je prends un produit contre la pourriture.
      b: J'attends la fin de la récolte.
      c: J'appelle le conseiller.
    answer: c
    explanation: Le conseiller dit s'il faut traiter, et avec quel produit autorisé.
  - id: q5
    kind: situation
    card: canopy
    prompt: Un arbre tombé a ouvert un trou dans le feuillage. Que faites-vous ?
    options:
      a: J'agrandis le trou.
      b: J'y plante des bananiers.
      c: Je garde les gourmands autour.
    answer: b
    explanation: Les mirides attaquent là où le soleil entre. Remettez-y de l'ombre.
  - id: q6
    kind: situation
    card: borer
    prompt: Vous voyez de la sciure rougeâtre au pied d'un cacaoyer. Qui l'attaque ?
    options:
      a: Un foreur.
      b: Des mirides.
      c: La pourriture brune.
    answer: a
    explanation: Cette chenille rejette de la sciure en creusant le bois.
  - id: q7
    kind: situation
    card: borer
    safety: true
    prompt: Vous trouvez un trou de foreur tout frais. Qu'y mettez-vous ?
    options:
      a: De l'essence.
      b: Un fil de fer souple.
      c: Un bouchon de terre.
    answer: b
    explanation: Le fil atteint la chenille sans poison. L'essence est dangereuse pour vous et pour l'arbre.
  - id: q8
    kind: situation
    card: allies
    prompt: Des fourmis rousses ont cousu leur nid dans un cacaoyer. Que faites-vous ?
    options:
      a: Je les laisse.
      b: Je brûle le nid.
      c: Je coupe la branche.
    answer: a
    explanation: Ces fourmis mangent les mirides.
  - id: q9
    kind: situation
    card: allies
    safety: true
    prompt: Un voisin vous offre son insecticide du coton. Que faites-vous ?
    options:
      a: Je traite tout le champ.
      b: Je le refuse pour mon cacao.
      c: Je l'essaie sur quelques arbres.
    answer: b
    explanation: Ce produit n'est pas fait pour le cacao, et il tue les insectes utiles.
  - id: q10
    kind: recall
    card: allies
    prompt: Que font les tout petits moucherons dans la cacaoyère ?
    options:
      a: Ils piquent les cabosses.
      b: Ils font tomber les fleurs.
      c: Ils fécondent les fleurs.
    answer: c
    explanation: Grâce à eux, les fleurs deviennent des cabosses.
