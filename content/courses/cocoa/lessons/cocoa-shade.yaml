id: cocoa-shade
title: Régler l'ombrage
review:
  status: unreviewed
  toConfirm:
    - About 20 shade trees a hectare, an Ivorian figure.
    - Thinning plantains around years 3 to 4.
    - The tree species to recommend in each zone.
    - Three or four stops in ten under a crown as the field check for a third of shade.
    - Three quarters shade in the first year, from a single one-year study.
references:
  - "Cocoa trees agroforests replanting in Togo: what appropriate agroecosystems? (International Journal of Development Research). https://journalijdr.com./node/1225"
  - News report of Blaser and Six's shade study (copy); see also World Cocoa Foundation, Optimizing cocoa agroforests. https://akhbarelmi.ir/26879
  - CAYAT, L'agroforesterie en cacaoculture. https://cayat-ci.com/detail-blog.php?id=15
  - "Mossu, Le cacaoyer (1990), section 12.8: ombrage définitif. https://www.nzdl.org/cgi-bin/library?e=d-00000-00---off-0unesco--00-0----0-10-0---0---0direct-10---4-------0-0l--11-en-50---20-about---00-0-1-00-0--4----0-0-11-10-0utfZz-8-10&cl=CL2.1&d=HASH013aa35f5cd99dc5e11c1ae6.7.2.9&gt=1"
  - Encyclopaedia article, Cacao swollen shoot virus (mirror). http://cryer.org.uk/Cacao_swollen_shoot_virus
  - Djiwa, Pereki and Guelly (2021), Perceptions ethnoculturelles des services écosystémiques rendus par les agroforêts à base de cacaoyer au Togo. https://popups.uliege.be/1780-4507/index.php?id=19153&lang=en
pictures:
  extremes: Deux cacaoyères marquées d'une croix, l'une sombre sous des arbres serrés avec des cabosses brunes, l'autre en plein soleil avec des rameaux desséchés.
  layers: Une cacaoyère vue de côté montre trois étages, les feuilles mortes au sol, les cacaoyers, puis de grands arbres espacés dont un avocatier en fruits.
  young: Un petit cacaoyer sous trois bananiers serrés, puis, après une flèche, deux cacaoyers adultes dont les branches se touchent près d'un bananier coupé.
  plan: Un hectare de cacaoyers vu de dessus, avec vingt grands arbres de plusieurs sortes bien répartis et une flèche marquée 22 m entre deux troncs.
  species: Un oranger et un avocatier avec leurs fruits en gros plan portent une coche, à côté d'un colatier avec ses noix et d'un fromager à contreforts, marqués d'une croix.
  stops: Sous le soleil de midi, une planteuse lève les yeux sur un sentier jalonné de dix points, dont trois se trouvent sous de grands arbres.
  shade-light: Une rangée de cacaoyers sous deux grands arbres espacés, qui en couvrent un tiers.
  shade-dense: Une rangée de cacaoyers sous six grands arbres serrés, qui la couvrent tout entière.
  shade-none: Une rangée de cacaoyers sous le ciel, sans aucun grand arbre.
  felling: Un grand arbre avec un feu à son pied, entre des souches et des cacaoyers desséchés, porte une croix, à côté d'un grand arbre vivant sur des cacaoyers verts, coché.
cards:
  - id: extremes
    kind: problem
    picture: extremes
    sentences:
      s1: Sous trop d'ombre, l'air reste humide et les cabosses pourrissent.
      s2: En plein soleil, les cacaoyers souffrent de la soif.
      s3: Les mirides, de petits insectes piqueurs, y dessèchent les rameaux.
  - id: gain
    kind: why
    picture: layers
    sentences:
      s4: Une ombre légère protège vos cacaoyers sans vous coûter un seul sac.
      s5: Une ombre trop épaisse, elle, fait baisser la récolte.
      s6: Bien choisis, les grands arbres donnent aussi du bois et des fruits à vendre.
  - id: young
    kind: step
    picture: young
    sentences:
      s7: Le jeune cacaoyer a besoin de beaucoup d'ombre.
      s8: La première année, les bananiers doivent lui cacher les trois quarts du soleil.
      s9: Vers trois ou quatre ans, les branches des cacaoyers se touchent.
      s10: Enlevez alors les bananiers, peu à peu.
  - id: adult
    kind: step
    picture: plan
    sentences:
      s11: Le cacaoyer adulte préfère une ombre légère et bien répartie.
      s12: Les grands arbres doivent couvrir environ un tiers du champ.
      s13: Comptez vingt arbres par hectare, ou cinq pour un quart d'hectare.
      s14: Plantez-les dès le début, pour qu'ils prennent la suite des bananiers.
      s37: Laissez entre eux 22 m, soit vingt-deux grands pas.
  - id: species
    kind: step
    picture: species
    sentences:
      s15: Mélangez au moins cinq sortes d'arbres.
      s16: Deux arbres, le gliricidia et l'albizia, enrichissent le sol.
      s17: Le fraké et l'iroko donnent du bois, l'avocatier et l'oranger des fruits.
      s18: Ne plantez ni colatier, ni fromager, ni baobab.
      s19: Ils abritent des maladies ou des insectes du cacaoyer.
  - id: measure
    kind: step
    picture: stops
    sentences:
      s20: Pour mesurer votre ombre, traversez le champ à midi.
      s21: Arrêtez-vous à dix endroits bien répartis, et levez les yeux.
      s22: Quand un grand arbre vous couvre, mettez un caillou dans votre poche.
      s23: Avec trois ou quatre cailloux à la fin, votre ombre est bonne.
      s24: Avec moins de trois cailloux, il manque de l'ombre.
      s36: "Avec beaucoup plus, le champ est sans doute trop sombre : montrez-le au conseiller."
  - id: felling
    kind: mistake
    picture: felling
    sentences:
      s25: Certains coupent toute l'ombre pour récolter plus, et leurs cacaoyers s'épuisent.
      s26: Ne tuez jamais un arbre par le feu.
      s27: Si le champ est trop sombre, enlever quelques branches peut suffire.
      s28:
        text: Avant de toucher un grand arbre, voyez le conseiller et les Eaux et Forêts.
        safety: true
  - id: recap
    kind: recap
    picture: layers
    sentences:
      s29: Retenez trois choses.
      s30: Donnez beaucoup d'ombre aux jeunes plants.
      s31: Gardez un tiers d'ombre sur les cacaoyers adultes.
      s32: Mélangez des arbres utiles, bien répartis.
  - id: task
    kind: task
    picture: stops
    sentences:
      s33: Cette semaine, faites vos dix arrêts à midi et comptez vos cailloux.
      s34: Mettez un piquet dans chaque grand espace sans ombre.
      s35: Vous y planterez un arbre aux prochaines pluies.
quiz:
  - id: q1
    kind: situation
    card: adult
    prompt: Vos cacaoyers sont adultes. Quel ombrage leur convient ?
    options:
      a: { text: Cet ombrage., picture: shade-dense }
      b: { text: Cet ombrage., picture: shade-light }
      c: { text: Cet ombrage., picture: shade-none }
    answer: b
    explanation: Avec un tiers d'ombre, les cacaoyers sont protégés et la récolte ne baisse pas.
  - id: q2
    kind: situation
    card: young
    prompt: Vos cacaoyers viennent d'être plantés. Que leur faut-il ?
    options:
      a: Le plein soleil.
      b: Beaucoup d'ombre.
      c: Une ombre très légère.
    answer: b
    explanation: Le plein soleil dessèche les jeunes plants. Les bananiers les abritent.
  - id: q3
    kind: situation
    card: young
    prompt: Les branches de vos cacaoyers se touchent. Que faites-vous des bananiers ?
    options:
      a: Je les garde tous.
      b: Je les enlève peu à peu.
      c: J'en plante davantage.
    answer: b
    explanation: En grandissant, le cacaoyer a besoin de plus de lumière.
  - id: q4
    kind: situation
    card: species
    prompt: Vous voulez un arbre fruitier dans votre cacaoyère. Lequel plantez-vous ?
    options:
      a: Un colatier.
      b: Un baobab.
      c: Un avocatier.
    answer: c
    explanation: Le colatier et le baobab abritent des ennemis du cacaoyer.
  - id: q5
    kind: situation
    card: extremes
    prompt: Votre champ est très sombre et humide. Quel est le grand risque ?
    options:
      a: Des feuilles brûlées.
      b: Des cabosses pourries.
      c: Des arbres qui ont soif.
    answer: b
    explanation: Sous une ombre épaisse, les cabosses restent mouillées et pourrissent.
  - id: q6
    kind: situation
    card: measure
    prompt: Sur dix arrêts, un seul est sous un grand arbre. Que décidez-vous ?
    options:
      a: Je plante des arbres.
      b: Je coupe quelques arbres.
      c: Je laisse le champ ainsi.
    answer: a
    explanation: Il manque de l'ombre. Visez trois ou quatre arrêts sur dix.
  - id: q7
    kind: recall
    card: adult
    prompt: Combien de grands arbres faut-il environ sur un quart d'hectare ?
    options:
      a: Un seul arbre.
      b: Trente arbres.
      c: Cinq arbres.
    answer: c
    explanation: Cela fait vingt arbres par hectare, bien répartis.
  - id: q8
    kind: situation
    card: felling
    safety: true
    prompt: Un très grand arbre assombrit votre champ. Que faites-vous d'abord ?
    options:
      a: Je vois le conseiller.
      b: Je brûle son pied.
      c: Je l'abats avec un voisin.
    answer: a
    explanation: Enlever quelques branches peut suffire. Le conseiller et les Eaux et Forêts vous guident.
  - id: q9
    kind: situation
    card: adult
    prompt: Vous avez vingt arbres d'ombrage à planter. Où les mettez-vous ?
    options:
      a: Groupés au milieu.
      b: Le long du chemin.
      c: Répartis dans tout le champ.
    answer: c
    explanation: Bien espacés, ils protègent tous les cacaoyers sans les étouffer.
  - id: q10
    kind: recall
    card: adult
    prompt: Quand plante-t-on les grands arbres d'ombrage ?
    options:
      a: Dès le début.
      b: Après la première récolte.
      c: Quand les bananiers meurent.
    answer: a
    explanation: Ils doivent être déjà grands quand vous enlevez les bananiers.
