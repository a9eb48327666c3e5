title:
  fr: Récolter et bien vendre
  text: Nuŋeŋe kple nudzadzra nyuie
  status: draft
s1:
  fr: Vos tomates sont belles au jardin.
  text: Wò timatiwo nya kpɔ le abɔa me.
  status: draft
s2:
  fr: Mais au marché, celles du fond du panier sont écrasées.
  text: Gake le asime la, esiwo le kusia gɔme la gbã.
  status: draft
s3:
  fr: Le soleil a ramolli les autres.
  text: Ŋdɔ na bubuawo bɔbɔ.
  status: draft
s4:
  fr: Par exemple, un panier de tomates se vend 6 000 francs.
  text: Le kpɔɖeŋu me, wodzraa timati kusi ɖeka franc 6 000.
  status: draft
s5:
  fr: Imaginez qu'une tomate sur quatre arrive gâtée.
  text: Tsɔe be timati ɖeka le ene me gblẽ hafi nèɖo.
  status: draft
s6:
  fr: Vous perdez alors 1 500 francs sur chaque panier.
  text: Ekema franc 1 500 bu ɖe wò le kusi ɖe sia ɖe dzi.
  status: draft
s7:
  fr: Après un traitement, attendez le nombre de jours écrit sur l'étiquette avant de cueillir.
  text: Ne èhlẽ atike vɔ la, lala ŋkeke siwo woŋlɔ ɖe nuŋutigbalẽa dzi la nade hafi nàgbe nu.
  status: draft
s8:
  fr: Récoltez tôt le matin, quand il fait frais.
  text: Xa nu ŋdi kanya, esime yame fa.
  status: draft
s9:
  fr: Pour un marché lointain, cueillez la tomate qui commence à rougir.
  text: Ne asimea didi la, gbe timati si dze biabiã gɔme.
  status: draft
s10:
  fr: Pour un marché proche, cueillez la tomate rouge.
  text: Ne asimea te ɖe ŋuwò la, gbe timati si biã.
  status: draft
s11:
  fr: Cueillez le gombo jeune, quand sa pointe casse encore.
  text: Gbe gombo fɛ̃, esime eƒe nu gale ŋeŋem.
  status: draft
s12:
  fr: Cueillez le piment avec sa queue.
  text: Gbe atadi kple eƒe ka.
  status: draft
s36:
  fr: Pour le sécher, étalez-le sur une natte surélevée, jamais par terre.
  text: Be wòaƒu la, siae ɖe aba si wodo ɖe dzi la dzi; mègasiae ɖe anyigba gbeɖe o.
  status: draft
s13:
  fr: Coupez le gboma et l'adémè à 15 cm du sol, presque une main ouverte.
  text: Lã gboma kple adémè cm 15 tso anyigba, si ade asi keke ɖeka kloe.
  status: draft
s14:
  fr: Ainsi, ils repoussent.
  text: Ale wogadzena ake.
  status: draft
s15:
  fr: Rincez les feuilles seulement avec une eau bonne à boire.
  text: Tsi si nyo na nono ko nàtsɔ akpala aŋgbawo.
  status: draft
s16:
  fr: Arrachez les oignons quand au moins un sur deux a les feuilles couchées.
  text: Ho sabalawo ne ɖeka teti le eve me ƒe aŋgbawo mlɔ anyi.
  status: draft
s17:
  fr: Laissez-les sécher 1 à 2 semaines.
  text: Na woaƒu kɔsiɖa 1 va ɖo 2.
  status: draft
s18:
  fr: Coupez les feuilles à 5 cm de l'oignon, soit trois doigts.
  text: Lã aŋgbawo cm 5 tso sabalaa gbɔ, si nye asibidɛ etɔ̃.
  status: draft
s19:
  fr: Gardez les oignons sans blessure sur une étagère bien aérée.
  text: Da sabala siwo ŋu abi mele o la ɖe agba si dzi ya ƒona nyuie la dzi.
  status: draft
s37:
  fr: Vendez vite les oignons blessés ou à gros cou, car ils pourrissent.
  text: Dzra sabala siwo xɔ abi alo siwo ƒe kɔ lolo la kaba, elabena woƒaƒãna.
  status: draft
s20:
  fr: Mettez tout de suite la récolte à l'ombre.
  text: Tsɔ nu siwo nèxa la da ɖe vɔvɔli te enumake.
  status: draft
s21:
  fr: Retirez les fruits abîmés.
  text: Ɖe tsetse gbegblẽawo ɖa.
  status: draft
s22:
  fr: Séparez les plus beaux, pour les vendre plus cher.
  text: Ɖe nyuitɔwo ɖe aga be nàdzra wo woaxɔ asi wu.
  status: draft
s23:
  fr: Transportez les tomates dans des caisses basses.
  text: Tsɔ timatiawo le aɖaka siwo megoglo o me.
  status: draft
s24:
  fr: L'erreur courante, c'est de tout semer en même temps que les voisins.
  text: Vodada si bɔ enye be woaƒã nuawo katã le ɣeyiɣi ɖeka me kple aƒelikawo.
  status: draft
s25:
  fr: Tout le monde récolte ensemble, et le prix tombe.
  text: Amewo katã xaa nu ɣeyiɣi ɖeka, eye asia ɖiɖina.
  status: draft
s26:
  fr: Par exemple, une année, le grand panier est tombé de 65 000 à 7 000 francs.
  text: Le kpɔɖeŋu me, le ƒe aɖe me la, kusi gã ƒe asi ɖiɖi tso franc 65 000 va ɖo 7 000.
  status: draft
s27:
  fr: Cultivez plusieurs légumes, et semez une nouvelle planche toutes les 2 à 3 semaines.
  text: De amagbe vovovowo ƒe agble, eye nàƒã nu ɖe kpo yeye dzi le kɔsiɖa 2 va ɖo 3 ɖe sia ɖe me.
  status: draft
s28:
  fr: Cherchez votre acheteur avant de planter.
  text: Di wò nuƒlela hafi nàdo nu.
  status: draft
s29:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s30:
  fr: Récoltez quand il fait frais.
  text: Xa nu esime yame fa.
  status: draft
s31:
  fr: Gardez la récolte à l'ombre, dans des caisses basses.
  text: Na nu siwo nèxa la nanɔ vɔvɔli te, le aɖaka siwo megoglo o me.
  status: draft
s32:
  fr: Semez en plusieurs fois, pour vendre plus longtemps.
  text: Ƒã nu le ɣeyiɣi vovovowo me, be nànɔ nu dzram wòadidi wu.
  status: draft
s33:
  fr: À la prochaine récolte, pesez les légumes d'une planche.
  text: Le nuŋeŋe si gbɔna me la, da kpo ɖeka dzi amagbewo le nudanu dzi.
  status: draft
s34:
  fr: Vendez les plus beaux à part.
  text: Dzra nyuitɔwo ɖe vovo.
  status: draft
s35:
  fr: Notez vos ventes et vos dépenses dans l'application.
  text: Ŋlɔ nu siwo nèdzra kple wò gagbegblẽwo ɖe application la me.
  status: draft
q1.prompt:
  fr: Vos tomates partent pour un marché lointain. Lesquelles cueillez-vous ?
  text: Wò timatiwo le asi didi aɖe me yi ge. Kawoe nàgbe?
  status: draft
q1.a:
  fr: Celles qui commencent à rougir.
  text: Esiwo dze biabiã gɔme.
  status: draft
q1.b:
  fr: Celles qui sont bien rouges.
  text: Esiwo biã nyuie.
  status: draft
q1.c:
  fr: Celles qui sont petites et toutes vertes.
  text: Esiwo le sue eye wole gbemu keŋ.
  status: draft
q1.explanation:
  fr: Elles sont encore fermes, et elles finissent de mûrir en route.
  text: Wogasẽ, eye woɖina vɔna le mɔa dzi.
  status: draft
q2.prompt:
  fr: Un acheteur arrive. Après votre traitement, il reste des jours d'attente. Que faites-vous ?
  text: Nuƒlela aɖe va. Ŋkeke siwo nàlala le atike hehlẽ megbe la mede haɖe o. Nu ka nàwɔ?
  status: draft
q2.a:
  fr: Je cueille et je lave bien.
  text: Maxa wo, eye maklɔ wo nyuie.
  status: draft
q2.b:
  fr: Je lui demande de revenir après l'attente.
  text: Magblɔ nɛ be wòatrɔ ava ne ŋkekeawo de.
  status: draft
q2.c:
  fr: Je cueille seulement les fruits mûrs.
  text: Maxa tsetse siwo ɖi la ko.
  status: draft
q2.explanation:
  fr: Cueillis trop tôt, les légumes portent encore du poison.
  text: Ne wogbe amagbeawo kaba akpa la, aɖi ganɔa wo ŋu.
  status: draft
q3.prompt:
  fr: Vous emportez vos tomates au marché. Dans quoi les mettez-vous ?
  text: Èle wò timatiwo tsɔm yina asime. Nu ka me nàkɔ wo ɖo?
  status: draft
q3.a:
  fr: Dans un grand panier profond.
  text: Ɖe kusi gã goglo me.
  status: draft
q3.b:
  fr: Dans des sacs bien attachés.
  text: Ɖe kotoku siwo nu wobla nyuie me.
  status: draft
q3.c:
  fr: Dans des caisses basses.
  text: Ɖe aɖaka siwo megoglo o me.
  status: draft
q3.explanation:
  fr: Dans une caisse basse, les tomates du fond restent entières.
  text: Le aɖaka si megoglo o me la, timati siwo le egɔme la megbãna o.
  status: draft
q4.prompt:
  fr: Quand le gombo est-il bon à cueillir ?
  text: Ɣekaɣi gombo nyona na gbegbe?
  status: draft
q4.a:
  fr: Quand sa pointe casse encore.
  text: Ne eƒe nu gale ŋeŋem.
  status: draft
q4.b:
  fr: Quand il est gros et dur.
  text: Ne elolo eye wòsẽ.
  status: draft
q4.c:
  fr: Quand sa pointe plie sans casser.
  text: Ne eƒe nu bɔna gake meŋena o.
  status: draft
q4.explanation:
  fr: Une pointe qui casse montre un gombo tendre, facile à vendre.
  text: Ne gombo ƒe nu ŋe la, efia be ele fɛ̃, eye edzadzra le bɔbɔe.
  status: draft
q5.prompt:
  fr: Quel signe montre que les oignons sont prêts ?
  text: Dzesi kae fia be sabalawo sɔ gbe?
  status: draft
q5.a:
  fr: Les feuilles sont bien droites.
  text: Aŋgbawo le tsitre tẽe.
  status: draft
q5.b:
  fr: Un sur deux a les feuilles couchées.
  text: Ɖeka le eve me ƒe aŋgbawo mlɔ anyi.
  status: draft
q5.c:
  fr: Les premières fleurs sortent.
  text: Seƒoƒo gbãtɔwo le dodom.
  status: draft
q5.explanation:
  fr: Les feuilles se couchent quand l'oignon est mûr.
  text: Aŋgbawo mlɔa anyi ne sabalaa tsi.
  status: draft
q6.prompt:
  fr: Tous vos voisins sèment la tomate cette semaine. Que faites-vous ?
  text: Wò aƒelikawo katã le timati ƒãm le kɔsiɖa sia me. Nu ka nàwɔ?
  status: draft
q6.a:
  fr: Je sème tout avec eux.
  text: Maƒã wo katã kpli wo.
  status: draft
q6.b:
  fr: Je sème deux fois plus de tomates qu'eux.
  text: Maƒã timati wòawu wo tɔ zi eve.
  status: draft
q6.c:
  fr: Je sème en plusieurs fois.
  text: Maƒã wo le ɣeyiɣi vovovowo me.
  status: draft
q6.explanation:
  fr: Quand tout le monde récolte ensemble, le prix tombe.
  text: Ne amewo katã xa nu ɣeyiɣi ɖeka la, asia ɖiɖina.
  status: draft
q7.prompt:
  fr: Vos oignons sont secs. Vous voulez les vendre plus tard. Où les gardez-vous ?
  text: Wò sabalawo ƒu. Èdi be yeadzra wo emegbe. Afi ka nàda wo ɖo?
  status: draft
q7.a:
  fr: Sur une étagère aérée.
  text: Ɖe agba si dzi ya ƒona la dzi.
  status: draft
q7.b:
  fr: En tas par terre, sous une bâche.
  text: Maƒo kɔ wo ɖe anyigba, le bâche te.
  status: draft
q7.c:
  fr: Dans un sac en plastique fermé.
  text: Ɖe aŋe kotoku si nu wobla me.
  status: draft
q7.explanation:
  fr: L'air garde les oignons secs. Enfermés, ils pourrissent.
  text: Ya nana sabalawo nɔa ƒuƒui. Ne wotu wo ɖe nu me la, woƒaƒãna.
  status: draft
alt.crate-and-basket:
  fr: Un panier profond vu en coupe au soleil, aux tomates écrasées au fond, porte une croix, et une caisse basse de tomates intactes à l'ombre porte une coche.
  text: Atitsoga le kusi goglo si le ŋdɔ me eye timatiwo gbã le egɔme ŋu, eye dzesi nyui le aɖaka si megoglo o, si me timati nyuiwo le le vɔvɔli te ŋu.
  status: draft
alt.tomato-colours:
  fr: Quatre tomates vont du vert au rouge, avec un camion sur une longue route sous celle qui commence à rougir, et un étal de village sous la rouge.
  text: "Timati ene tso gbemu va ɖo dzĩ: agbatsɔʋu le mɔ didi dzi le esi dze biabiã gɔme te, eye kɔƒe me nudzraƒe le dzĩa te."
  status: draft
alt.okra-and-leaves:
  fr: À gauche un pouce casse la pointe d'un jeune gombo, à droite un couteau coupe un gboma à 15 cm du sol, au-dessus de jeunes pousses.
  text: Le miame la, adegblefetsu le gombo fɛ̃ ƒe nu ŋem; le ɖusime la, hɛ le gboma lãm cm 15 tso anyigba, le alɔ yeyewo tame.
  status: draft
alt.onion-harvest:
  fr: Sur une planche, deux oignons sur trois ont les feuilles couchées, et une flèche mène à des oignons secs sur une étagère aérée sous un toit de paille.
  text: Le kpo aɖe dzi la, sabala eve le etɔ̃ me ƒe aŋgbawo mlɔ anyi, eye aŋutrɔ fia sabala ƒuƒu siwo le agba si dzi ya ƒona dzi le gbe ƒuƒu ƒe xɔta te.
  status: draft
alt.two-grades:
  fr: Sous un arbre, une maraîchère trie les grosses tomates et les petites dans deux caisses basses, près d'une balance, les fruits abîmés mis à part.
  text: Le ati te la, nyɔnu agbledela aɖe le timati gãwo kple suewo mam ɖe aɖaka eve siwo megoglo o me le nudanu gbɔ, eye wòɖe gbegblẽawo ɖe aga.
  status: draft
alt.glut:
  fr: Un marché avec un seul grand panier de tomates affiche 65 000 F, et le même marché encombré de paniers affiche 7 000 F.
  text: Asi si me timati kusi gã ɖeka ko le la fia 65 000 F, eye asi ma ke si me kusiwo yɔ fũu la fia 7 000 F.
  status: draft
alt.one-in-four:
  fr: Quatre tomates sont alignées devant un panier marqué 6 000 F, trois intactes et une écrasée, marquée d'une croix et de 1 500 F.
  text: "Timati ene le fli me le kusi si ŋu woŋlɔ 6 000 F ɖo ŋgɔ: etɔ̃ nyo, eye ɖeka gbã, kple atitsoga kple 1 500 F."
  status: draft
