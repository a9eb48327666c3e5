title:
  fr: Régler l'ombrage
  text: Vɔvɔli ŋuti ɖoɖowɔwɔ
  status: draft
s1:
  fr: Sous trop d'ombre, l'air reste humide et les cabosses pourrissent.
  text: Ne vɔvɔli sɔ gbɔ akpa la, tsi nɔa yame, eye kokotsetsewo ƒaƒãna.
  status: draft
s2:
  fr: En plein soleil, les cacaoyers souffrent de la soif.
  text: Le ŋdɔ sesẽ me la, tsikɔ ɖea fu na kokotiwo.
  status: draft
s3:
  fr: Les mirides, de petits insectes piqueurs, y dessèchent les rameaux.
  text: Le afi ma la, miride, siwo nye nudzodzoe sue siwo tea nu la, nana alɔdze suewo ƒuna.
  status: draft
s4:
  fr: Une ombre légère protège vos cacaoyers sans vous coûter un seul sac.
  text: Vɔvɔli vi aɖe kpɔa wò kokotiwo ta, eye kotoku ɖeka gɔ̃ hã mebuna ɖe wò o.
  status: draft
s5:
  fr: Une ombre trop épaisse, elle, fait baisser la récolte.
  text: Ke vɔvɔli si do akpa la ɖea nuŋeŋe dzi kpɔtɔna.
  status: draft
s6:
  fr: Bien choisis, les grands arbres donnent aussi du bois et des fruits à vendre.
  text: Ne ètia ati gãwo nyuie la, wonaa ʋuƒo kple atikutsetse siwo nàdzra hã.
  status: draft
s7:
  fr: Le jeune cacaoyer a besoin de beaucoup d'ombre.
  text: Kokoti fɛ̃ hiã vɔvɔli geɖe.
  status: draft
s8:
  fr: La première année, les bananiers doivent lui cacher les trois quarts du soleil.
  text: Le ƒe gbãtɔ me la, ele be akɔɖutiawo naxe ŋdɔ ƒe akpa etɔ̃ le ene me nɛ.
  status: draft
s9:
  fr: Vers trois ou quatre ans, les branches des cacaoyers se touchent.
  text: Le ƒe etɔ̃ alo ene lɔƒo la, kokotiawo ƒe alɔdzewo kaa wo nɔewo ŋu.
  status: draft
s10:
  fr: Enlevez alors les bananiers, peu à peu.
  text: Ekema nɔ akɔɖutiawo ɖem ɖa vivivi.
  status: draft
s11:
  fr: Le cacaoyer adulte préfère une ombre légère et bien répartie.
  text: Kokoti tsitsi lɔ̃a vɔvɔli vi aɖe si kaka nyuie.
  status: draft
s12:
  fr: Les grands arbres doivent couvrir environ un tiers du champ.
  text: Ele be ati gãwo natsyɔ agblea ƒe akpa ɖeka le etɔ̃ me lɔƒo dzi.
  status: draft
s13:
  fr: Comptez vingt arbres par hectare, ou cinq pour un quart d'hectare.
  text: Do ati blaeve ɖe hectare ɖeka dzi, alo atɔ̃ ɖe hectare ƒe kuata dzi.
  status: draft
s14:
  fr: Plantez-les dès le début, pour qu'ils prennent la suite des bananiers.
  text: Do wo tso gɔmedzedzea me be woaxɔ ɖe akɔɖutiawo teƒe.
  status: draft
s37:
  fr: Laissez entre eux 22 m, soit vingt-deux grands pas.
  text: Gblẽ mita 22, si nye afɔɖeɖe gã blaeve vɔ eve, ɖe wo dome.
  status: draft
s15:
  fr: Mélangez au moins cinq sortes d'arbres.
  text: Tsaka ati ƒomevi atɔ̃ teti.
  status: draft
s16:
  fr: Deux arbres, le gliricidia et l'albizia, enrichissent le sol.
  text: Ati eve, gliricidia kple albizia, nana anyigba nyona ɖe edzi.
  status: draft
s17:
  fr: Le fraké et l'iroko donnent du bois, l'avocatier et l'oranger des fruits.
  text: Fraké kple iroko naa ʋuƒo, eye avocatier kple aŋutiti naa atikutsetse.
  status: draft
s18:
  fr: Ne plantez ni colatier, ni fromager, ni baobab.
  text: Mègado colatier, fromager alo baobab o.
  status: draft
s19:
  fr: Ils abritent des maladies ou des insectes du cacaoyer.
  text: Kokoti ƒe dɔlélewo alo nudzodzoewo nɔa wo dzi.
  status: draft
s20:
  fr: Pour mesurer votre ombre, traversez le champ à midi.
  text: Be nàdzidze wò vɔvɔli la, zɔ to agblea me le ŋdɔ ga wuieve.
  status: draft
s21:
  fr: Arrêtez-vous à dix endroits bien répartis, et levez les yeux.
  text: Tɔ ɖe teƒe ewo siwo kaka nyuie, eye nàwu mo dzi.
  status: draft
s22:
  fr: Quand un grand arbre vous couvre, mettez un caillou dans votre poche.
  text: Ne ati gã aɖe le tawò la, tsɔ kpeku ɖeka de wò awu ƒe kotoku me.
  status: draft
s23:
  fr: Avec trois ou quatre cailloux à la fin, votre ombre est bonne.
  text: Ne kpeku etɔ̃ alo ene le asiwò le nuwuwu la, wò vɔvɔlia nyo.
  status: draft
s24:
  fr: Avec moins de trois cailloux, il manque de l'ombre.
  text: Ne kpekuawo mede etɔ̃ o la, vɔvɔli mesu o.
  status: draft
s36:
  fr: "Avec beaucoup plus, le champ est sans doute trop sombre : montrez-le au conseiller."
  text: "Ne wosɔ gbɔ wu nenema sãa la, anɔ eme be agblea me do viviti akpa: fiae aɖaŋuɖola la."
  status: draft
s25:
  fr: Certains coupent toute l'ombre pour récolter plus, et leurs cacaoyers s'épuisent.
  text: Ame aɖewo lãa ati siwo katã doa vɔvɔli be yewoaxa nu geɖe, eye ŋusẽ vɔna le woƒe kokotiwo ŋu.
  status: draft
s26:
  fr: Ne tuez jamais un arbre par le feu.
  text: Mègatsɔ dzo awu ati gbeɖe o.
  status: draft
s27:
  fr: Si le champ est trop sombre, enlever quelques branches peut suffire.
  text: Ne agblea me do viviti akpa la, alɔdze ʋɛ aɖewo ɖeɖe ɖa ate ŋu asu.
  status: draft
s28:
  fr: Avant de toucher un grand arbre, voyez le conseiller et les Eaux et Forêts.
  text: Hafi nàka asi ati gã aɖe ŋu la, kpɔ aɖaŋuɖola la kple Eaux et Forêts dɔwɔƒea.
  status: draft
s29:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s30:
  fr: Donnez beaucoup d'ombre aux jeunes plants.
  text: Na vɔvɔli geɖe ativiawo.
  status: draft
s31:
  fr: Gardez un tiers d'ombre sur les cacaoyers adultes.
  text: Na vɔvɔli natsyɔ kokoti tsitsiawo ƒe akpa ɖeka le etɔ̃ me dzi.
  status: draft
s32:
  fr: Mélangez des arbres utiles, bien répartis.
  text: Tsaka ati siwo ɖea vi, eye nàna woakaka nyuie.
  status: draft
s33:
  fr: Cette semaine, faites vos dix arrêts à midi et comptez vos cailloux.
  text: Le kɔsiɖa sia me la, tɔ zi ewo le ŋdɔ ga wuieve, eye nàxlẽ wò kpekuwo.
  status: draft
s34:
  fr: Mettez un piquet dans chaque grand espace sans ombre.
  text: Tu piquet ɖe teƒe gã ɖe sia ɖe si vɔvɔli mele o.
  status: draft
s35:
  fr: Vous y planterez un arbre aux prochaines pluies.
  text: Àdo ati ɖe afi ma le tsidzaŋɔli si gbɔna me.
  status: draft
q1.prompt:
  fr: Vos cacaoyers sont adultes. Quel ombrage leur convient ?
  text: Wò kokotiwo tsi. Vɔvɔli kae nyo na wo?
  status: draft
q1.a:
  fr: Cet ombrage.
  text: Vɔvɔli sia.
  status: draft
q1.b:
  fr: Cet ombrage.
  text: Vɔvɔli sia.
  status: draft
q1.c:
  fr: Cet ombrage.
  text: Vɔvɔli sia.
  status: draft
q1.explanation:
  fr: Avec un tiers d'ombre, les cacaoyers sont protégés et la récolte ne baisse pas.
  text: Ne vɔvɔli xɔ akpa ɖeka le etɔ̃ me la, ekpɔa kokotiawo ta, eye nuŋeŋe dzi meɖena o.
  status: draft
q2.prompt:
  fr: Vos cacaoyers viennent d'être plantés. Que leur faut-il ?
  text: Èdo wò kokotiwo teti koe nye ema. Nu ka wohiã?
  status: draft
q2.a:
  fr: Le plein soleil.
  text: Ŋdɔ sesẽ.
  status: draft
q2.b:
  fr: Beaucoup d'ombre.
  text: Vɔvɔli geɖe.
  status: draft
q2.c:
  fr: Une ombre très légère.
  text: Vɔvɔli sue aɖe ko.
  status: draft
q2.explanation:
  fr: Le plein soleil dessèche les jeunes plants. Les bananiers les abritent.
  text: Ŋdɔ sesẽ nana ativiwo ƒuna. Akɔɖutiwo doa vɔvɔli na wo.
  status: draft
q3.prompt:
  fr: Les branches de vos cacaoyers se touchent. Que faites-vous des bananiers ?
  text: Wò kokotiwo ƒe alɔdzewo ka wo nɔewo ŋu. Nu ka nàwɔ akɔɖutiawo?
  status: draft
q3.a:
  fr: Je les garde tous.
  text: Magblẽ wo katã ɖi.
  status: draft
q3.b:
  fr: Je les enlève peu à peu.
  text: Maɖe wo ɖa vivivi.
  status: draft
q3.c:
  fr: J'en plante davantage.
  text: Mado bubuwo akpee.
  status: draft
q3.explanation:
  fr: En grandissant, le cacaoyer a besoin de plus de lumière.
  text: Ne kokoti le tsitsim la, ehiãa kekeli geɖe wu.
  status: draft
q4.prompt:
  fr: Vous voulez un arbre fruitier dans votre cacaoyère. Lequel plantez-vous ?
  text: Èdi ati si tsea ku le wò kokogble me. Kae nàdo?
  status: draft
q4.a:
  fr: Un colatier.
  text: Colatier ƒe ati.
  status: draft
q4.b:
  fr: Un baobab.
  text: Baobab ƒe ati.
  status: draft
q4.c:
  fr: Un avocatier.
  text: Avocatier ƒe ati.
  status: draft
q4.explanation:
  fr: Le colatier et le baobab abritent des ennemis du cacaoyer.
  text: Kokoti ƒe futɔwo nɔa colatier kple baobab dzi.
  status: draft
q5.prompt:
  fr: Votre champ est très sombre et humide. Quel est le grand risque ?
  text: Wò agblea me do viviti ŋutɔ, eye wòƒo tsi. Afɔku gã kae li?
  status: draft
q5.a:
  fr: Des feuilles brûlées.
  text: Aŋgbawo afiã.
  status: draft
q5.b:
  fr: Des cabosses pourries.
  text: Kokotsetsewo aƒaƒã.
  status: draft
q5.c:
  fr: Des arbres qui ont soif.
  text: Tsikɔ awu atiawo.
  status: draft
q5.explanation:
  fr: Sous une ombre épaisse, les cabosses restent mouillées et pourrissent.
  text: Le vɔvɔli si do ŋutɔ te la, tsi nɔa kokotsetseawo ŋu, eye woƒaƒãna.
  status: draft
q6.prompt:
  fr: Sur dix arrêts, un seul est sous un grand arbre. Que décidez-vous ?
  text: Le teƒe ewo siwo nètɔ ɖo me la, ɖeka koe le ati gã te. Nya me ka nàtso?
  status: draft
q6.a:
  fr: Je plante des arbres.
  text: Mado atiwo.
  status: draft
q6.b:
  fr: Je coupe quelques arbres.
  text: Malã ati aɖewo.
  status: draft
q6.c:
  fr: Je laisse le champ ainsi.
  text: Magblẽ agblea ɖi nenema.
  status: draft
q6.explanation:
  fr: Il manque de l'ombre. Visez trois ou quatre arrêts sur dix.
  text: Vɔvɔli mesu o. Di be wòanye teƒe etɔ̃ alo ene le ewo me.
  status: draft
q7.prompt:
  fr: Combien de grands arbres faut-il environ sur un quart d'hectare ?
  text: Ati gã abe nenie hiã le hectare ƒe kuata dzi?
  status: draft
q7.a:
  fr: Un seul arbre.
  text: Ati ɖeka ko.
  status: draft
q7.b:
  fr: Trente arbres.
  text: Ati blaetɔ̃.
  status: draft
q7.c:
  fr: Cinq arbres.
  text: Ati atɔ̃.
  status: draft
q7.explanation:
  fr: Cela fait vingt arbres par hectare, bien répartis.
  text: Esia nye ati blaeve le hectare ɖeka dzi, siwo kaka nyuie.
  status: draft
q8.prompt:
  fr: Un très grand arbre assombrit votre champ. Que faites-vous d'abord ?
  text: Ati gã ŋutɔ aɖe do viviti ɖe wò agble me. Nu ka nàwɔ gbã?
  status: draft
q8.a:
  fr: Je vois le conseiller.
  text: Makpɔ aɖaŋuɖola la.
  status: draft
q8.b:
  fr: Je brûle son pied.
  text: Mado dzo ɖe ete.
  status: draft
q8.c:
  fr: Je l'abats avec un voisin.
  text: Nye kple aƒelika aɖe míalãe aƒu anyi.
  status: draft
q8.explanation:
  fr: Enlever quelques branches peut suffire. Le conseiller et les Eaux et Forêts vous guident.
  text: Alɔdze ʋɛ aɖewo ɖeɖe ɖa ate ŋu asu. Aɖaŋuɖola la kple Eaux et Forêts afia mɔ wò.
  status: draft
q9.prompt:
  fr: Vous avez vingt arbres d'ombrage à planter. Où les mettez-vous ?
  text: Ati blaeve siwo ado vɔvɔli le asiwò nàdo. Afi ka nàdo wo ɖo?
  status: draft
q9.a:
  fr: Groupés au milieu.
  text: Woaƒo ƒu ɖe titina.
  status: draft
q9.b:
  fr: Le long du chemin.
  text: Ɖe mɔa to.
  status: draft
q9.c:
  fr: Répartis dans tout le champ.
  text: Woakaka ɖe agble bliboa me.
  status: draft
q9.explanation:
  fr: Bien espacés, ils protègent tous les cacaoyers sans les étouffer.
  text: Ne wo dome ʋu nyuie la, wokpɔa kokotiawo katã ta, eye womevuna tsyɔa wo dzi o.
  status: draft
q10.prompt:
  fr: Quand plante-t-on les grands arbres d'ombrage ?
  text: Ɣekaɣi wodoa ati gã siwo doa vɔvɔli?
  status: draft
q10.a:
  fr: Dès le début.
  text: Tso gɔmedzedzea me.
  status: draft
q10.b:
  fr: Après la première récolte.
  text: Le nuŋeŋe gbãtɔ megbe.
  status: draft
q10.c:
  fr: Quand les bananiers meurent.
  text: Ne akɔɖutiawo ku.
  status: draft
q10.explanation:
  fr: Ils doivent être déjà grands quand vous enlevez les bananiers.
  text: Ele be woatsi xoxo hafi nàɖe akɔɖutiawo ɖa.
  status: draft
alt.extremes:
  fr: Deux cacaoyères marquées d'une croix, l'une sombre sous des arbres serrés avec des cabosses brunes, l'autre en plein soleil avec des rameaux desséchés.
  text: "Kokogble eve siwo ŋu atitsoga le: ɖeka do viviti le ati xaxawo te kple kokotsetse kɔdzẽwo; evelia le ŋdɔ sesẽ me kple alɔdze ƒuƒuwo."
  status: draft
alt.layers:
  fr: Une cacaoyère vue de côté montre trois étages, les feuilles mortes au sol, les cacaoyers, puis de grands arbres espacés dont un avocatier en fruits.
  text: "Kokogble si wokpɔ tso axadzi fia ɖoɖo etɔ̃: aŋgba ƒuƒuwo le anyigba, kokotiawo, kple ati gã siwo dome ʋu, siwo dometɔ ɖeka nye avocatier si tse."
  status: draft
alt.young:
  fr: Un petit cacaoyer sous trois bananiers serrés, puis, après une flèche, deux cacaoyers adultes dont les branches se touchent près d'un bananier coupé.
  text: Kokoti sue le akɔɖuti etɔ̃ te, eye le aŋutrɔ megbe la, kokoti tsitsi eve siwo ƒe alɔdzewo ka wo nɔewo ŋu le akɔɖuti si wolã gbɔ.
  status: draft
alt.plan:
  fr: Un hectare de cacaoyers vu de dessus, avec vingt grands arbres de plusieurs sortes bien répartis et une flèche marquée 22 m entre deux troncs.
  text: Kokogble hectare ɖeka si wokpɔ tso dzi, kple ati gã vovovo blaeve siwo kaka nyuie, eye aŋutrɔ fia mita 22 le ati eve dome.
  status: draft
alt.species:
  fr: Un oranger et un avocatier avec leurs fruits en gros plan portent une coche, à côté d'un colatier avec ses noix et d'un fromager à contreforts, marqués d'une croix.
  text: Dzesi nyui le aŋutiti kple avocatier kple woƒe tsetsewo ŋu, eye atitsoga le colatier kple eƒe kuwo kpakple fromager si to ke gãwo ŋu.
  status: draft
alt.stops:
  fr: Sous le soleil de midi, une planteuse lève les yeux sur un sentier jalonné de dix points, dont trois se trouvent sous de grands arbres.
  text: Le ŋdɔ ga wuieve la, nyɔnu agbledela aɖe wu mo dzi le afɔmɔ si dzi dzesi ewo le dzi, eye etɔ̃ le ati gãwo te.
  status: draft
alt.shade-light:
  fr: Une rangée de cacaoyers sous deux grands arbres espacés, qui en couvrent un tiers.
  text: Kokotiwo le fli me le ati gã eve siwo dome ʋu te, siwo tsyɔ woƒe akpa ɖeka le etɔ̃ me dzi.
  status: draft
alt.shade-dense:
  fr: Une rangée de cacaoyers sous six grands arbres serrés, qui la couvrent tout entière.
  text: Kokotiwo le fli me le ati gã ade siwo xaxa te, siwo tsyɔ wo katã dzi.
  status: draft
alt.shade-none:
  fr: Une rangée de cacaoyers sous le ciel, sans aucun grand arbre.
  text: Kokotiwo le fli me le dziƒo te, eye ati gã aɖeke meli o.
  status: draft
alt.felling:
  fr: Un grand arbre avec un feu à son pied, entre des souches et des cacaoyers desséchés, porte une croix, à côté d'un grand arbre vivant sur des cacaoyers verts, coché.
  text: Atitsoga le ati gã si te dzo le le takpowo kple kokoti ƒuƒuwo dome ŋu, eye dzesi nyui le ati gã gbagbe si le kokoti mumuwo tame ŋu.
  status: draft
