- id: d-7300
  level: B2
  topic: Culture
  title: British for a disaster
  voices: { Hyerim: female, Alistair: male }
  sentences:
    - id: s-7300-00
      speaker: Hyerim
      english: My British landlord described the flooded basement as "not ideal," so it can't be serious.
      korean: 영국인 집주인이 물에 잠긴 지하실을 두고 '이상적이진 않다'고 했으니 심각하진 않겠죠.
    - id: s-7300-01
      speaker: Alistair
      english: Given our talent for understatement, I'd start looking for somewhere else to sleep.
      korean: 줄여 말하는 게 우리 영국인 특기니까, 저라면 다른 잘 곳을 찾아보겠어요.
      notes:
        - phrase: understatement
          meaning: 줄여 말하기
          explanation: 과장의 반대예요. That's an understatement는 '그 정도가 아니다'라는 맞장구예요.

- id: d-7301
  level: B2
  topic: Culture
  title: Who should keep the temple bell?
  voices: { Curator: female, Trustee: male }
  sentences:
    - id: s-7301-00
      speaker: Curator
      english: We've received a formal request to return the bronze bell to its original temple.
      korean: 청동 종을 원래 있던 사찰로 돌려 달라는 공식 요청을 받았습니다.
    - id: s-7301-01
      speaker: Trustee
      english: My understanding was that the museum bought it in good faith ninety years ago.
      korean: 박물관이 90년 전에 선의로 구입한 것으로 알고 있었는데요.
      notes:
        - phrase: in good faith
          meaning: 문제를 모르고 선의로
          explanation: 속일 뜻 없이 정당하다고 믿고 한 거래에 쓰는 법률 표현이에요.
    - id: s-7301-02
      speaker: Curator
      english: We did, but the dealer got it from an officer in the occupying army.
      korean: 맞습니다. 하지만 그 중개상은 점령군 장교에게서 입수했어요.
    - id: s-7301-03
      speaker: Curator
      english: I've read his diary, and it's safe to say the monks weren't consulted.
      korean: 그 장교의 일기를 읽어 봤는데, 스님들 의사는 묻지 않았다고 봐도 무방합니다.
      notes:
        - phrase: it's safe to say
          meaning: ~라고 해도 무방하다
          explanation: 단정은 피하면서도 거의 확실하다고 말할 때 써요.
    - id: s-7301-04
      speaker: Trustee
      english: Aren't we in danger of judging the past by the standards of the present?
      korean: 과거를 오늘의 잣대로 재단할 위험은 없습니까?
    - id: s-7301-05
      speaker: Curator
      english: Stealing from a temple was frowned upon in those days, too.
      korean: 사찰 물건을 훔치는 건 그 시절에도 손가락질받는 일이었어요.
      notes:
        - phrase: frowned upon
          meaning: 눈총을 받는
          explanation: 원래는 가벼운 결례에 쓰는 말인데, 여기서는 일부러 약하게 말해 비꼬았어요.
    - id: s-7301-06
      speaker: Trustee
      english: One could argue it only survived the war because it was safely here.
      korean: 여기 안전하게 있었기에 전쟁에서 살아남았다고 볼 수도 있죠.
      notes:
        - phrase: One could argue
          meaning: ~라고 볼 수도 있다
          explanation: 내 의견이라고 못 박지 않고 반론을 내놓는 격식 있는 방법이에요.
    - id: s-7301-07
      speaker: Curator
      english: That may be true, but looking after something doesn't make it yours.
      korean: 그럴 수도 있지만 돌봐 줬다고 자기 것이 되지는 않아요.
    - id: s-7301-08
      speaker: Trustee
      english: Two million people a year see it here, compared with a handful up a mountain.
      korean: 여기선 한 해 200만 명이 보는데, 산속에선 몇 명 안 될 겁니다.
    - id: s-7301-09
      speaker: Curator
      english: They see it behind glass, and not one of them has ever heard it ring.
      korean: 유리 너머로 볼 뿐이고, 그중 종소리를 들어 본 사람은 한 명도 없어요.
    - id: s-7301-10
      speaker: Trustee
      english: What really concerns me is that we'd be opening the floodgates.
      korean: 제가 정말 걱정하는 건 요구가 봇물처럼 터질 거라는 점입니다.
      notes:
        - phrase: opening the floodgates
          meaning: 봇물을 터뜨리는
          explanation: 하나를 허용하면 비슷한 일이 쏟아질 거라는 우려를 나타내요.
    - id: s-7301-11
      speaker: Trustee
      english: If every country made the same request, we'd be left with the gift shop.
      korean: 모든 나라가 같은 요청을 하면 우리한텐 기념품점만 남을 겁니다.
    - id: s-7301-12
      speaker: Curator
      english: I've been through the records, and fewer than fifty objects have a history like this.
      korean: 기록을 다 살펴봤는데 이런 내력이 있는 유물은 50점이 안 됩니다.
    - id: s-7301-13
      speaker: Trustee
      english: Would they consider a long-term loan, with ownership remaining with us?
      korean: 소유권은 우리가 갖고 장기 대여하는 방안은 고려해 줄까요?
    - id: s-7301-14
      speaker: Curator
      english: Offering to lend them their own bell would only add insult to injury.
      korean: 그분들 종을 빌려주겠다고 하는 건 상처에 소금을 뿌리는 일일 뿐이에요.
      notes:
        - phrase: add insult to injury
          meaning: 상처에 모욕까지 더하다
          explanation: 이미 피해를 본 사람을 한 번 더 기분 나쁘게 할 때 써요.
    - id: s-7301-15
      speaker: Curator
      english: They have, however, offered to cast an exact copy that visitors could ring.
      korean: 다만 그쪽에서 관람객이 쳐 볼 수 있는 복제품을 주조해 주겠다고 했습니다.
    - id: s-7301-16
      speaker: Trustee
      english: I'm not entirely won over, but I won't stand in the way of a vote.
      korean: 완전히 설득된 건 아니지만 표결을 막지는 않겠습니다.
    - id: s-7301-17
      speaker: Curator
      english: Then I'll send the diary to the whole board before Thursday's meeting.
      korean: 그럼 목요일 회의 전에 이사회 전원에게 그 일기를 보내겠습니다.

- id: d-7302
  level: B2
  topic: Culture
  title: Inspired by, or taken from?
  voices: { Designer: male, Ximena: female }
  sentences:
    - id: s-7302-00
      speaker: Designer
      english: The spring collection was inspired by embroidery I saw in a village in Mexico.
      korean: 봄 컬렉션은 멕시코의 한 마을에서 본 자수에서 영감을 받았어요.
    - id: s-7302-01
      speaker: Ximena
      english: That's a bit of a stretch, considering you've copied it stitch for stitch.
      korean: 한 땀 한 땀 그대로 베끼신 걸 생각하면 그건 좀 억지죠.
      notes:
        - phrase: a bit of a stretch
          meaning: 좀 억지인
          explanation: 말의 뜻을 무리하게 늘여 썼다고 부드럽게 반박하는 표현이에요.
    - id: s-7302-02
      speaker: Designer
      english: Cultures have always borrowed from one another, or we'd all still be wearing animal skins.
      korean: 문화는 늘 서로 빌려 왔어요. 안 그랬으면 아직 다들 짐승 가죽을 입고 있겠죠.
    - id: s-7302-03
      speaker: Ximena
      english: I have no problem with borrowing, but that pattern identifies one particular community.
      korean: 빌리는 건 문제없어요. 하지만 그 문양은 특정 공동체를 나타내는 거예요.
    - id: s-7302-04
      speaker: Ximena
      english: Those women get twenty dollars a blouse, while we'd be charging six hundred.
      korean: 그분들은 블라우스 한 벌에 20달러를 받는데 우린 600달러를 받을 거고요.
    - id: s-7302-05
      speaker: Designer
      english: So where exactly do you draw the line between appreciation and theft?
      korean: 그럼 존중과 도용의 경계를 정확히 어디에 두시는데요?
      notes:
        - phrase: draw the line
          meaning: 선을 긋다
          explanation: 허용할 수 있는 것과 없는 것의 한계를 정한다는 뜻이에요.
    - id: s-7302-06
      speaker: Ximena
      english: For me, it's whether they were asked, given credit, and paid.
      korean: 저한테는 허락을 구했는지, 이름을 밝혔는지, 대가를 치렀는지예요.
      notes:
        - phrase: given credit
          meaning: 공을 인정받은
          explanation: 여기서 credit은 신용이 아니라 누구의 공인지 밝혀 주는 것이에요.
    - id: s-7302-07
      speaker: Designer
      english: Working with them directly would push the launch back by a season.
      korean: 그분들과 직접 작업하면 출시가 한 시즌 밀릴 텐데요.
    - id: s-7302-08
      speaker: Ximena
      english: I think it's worth the wait, and I can call their cooperative tomorrow.
      korean: 기다릴 가치가 있다고 봐요. 제가 내일 그쪽 협동조합에 전화해 볼게요.

- id: d-7303
  level: B2
  topic: Culture
  title: The line that can't be subtitled
  voices: { Translator: female, Producer: male }
  sentences:
    - id: s-7303-00
      speaker: Producer
      english: Korean audiences gasp at this line, but the subtitle just says, "Did you eat?"
      korean: 한국 관객은 이 대사에서 헉 하고 놀라는데 자막은 그냥 '밥 먹었어?'네요.
    - id: s-7303-01
      speaker: Translator
      english: It's the first time she drops the polite verb ending with him.
      korean: 여자가 남자한테 처음으로 말을 놓는 장면이거든요.
    - id: s-7303-02
      speaker: Translator
      english: After twelve episodes of formality, it amounts to a declaration of love.
      korean: 12회 내내 격식을 차린 뒤라서 사랑 고백이나 다름없어요.
      notes:
        - phrase: amounts to
          meaning: ~이나 다름없다
          explanation: 합계가 얼마라는 뜻에서 나아가, 사실상 같은 의미라고 할 때 써요.
    - id: s-7303-03
      speaker: Producer
      english: And I gather there's no equivalent of that in English.
      korean: 영어에는 그에 해당하는 게 없다는 말씀이군요.
      notes:
        - phrase: I gather
          meaning: ~인 모양이군요
          explanation: 들은 내용을 모아 짐작한 결론을 확인할 때 써요.
    - id: s-7303-04
      speaker: Translator
      english: Not in the grammar, so something is bound to get lost in translation.
      korean: 문법에는 없죠. 그래서 번역하면 뭔가 사라질 수밖에 없어요.
      notes:
        - phrase: lost in translation
          meaning: 번역 과정에서 사라진
          explanation: 뉘앙스나 농담이 다른 언어로 전해지지 않을 때 써요.
    - id: s-7303-05
      speaker: Producer
      english: Could we put a short explanation at the top of the screen?
      korean: 화면 위에 짧은 설명을 넣으면 어떨까요?
    - id: s-7303-06
      speaker: Translator
      english: We could, but a grammar lesson would completely kill the mood.
      korean: 넣을 순 있지만 문법 강의가 분위기를 완전히 깰 거예요.
    - id: s-7303-07
      speaker: Translator
      english: I'd rather have her call him Director Kang throughout and use his first name here.
      korean: 차라리 내내 '강 이사님'이라고 부르게 하다가 여기서 이름을 부르게 하고 싶어요.
    - id: s-7303-08
      speaker: Producer
      english: It's less literal but more faithful, so let's go with that.
      korean: 직역은 아니지만 원래 뜻에는 더 충실하네요. 그렇게 갑시다.

- id: d-7304
  level: B2
  topic: Culture
  title: Korean on the outside
  voices: { Megan: female, Woosung: male }
  sentences:
    - id: s-7304-00
      speaker: Woosung
      english: How has your first month in Korea been, if you don't mind my asking?
      korean: 여쭤봐도 될지 모르겠는데, 한국에서의 첫 달은 어떠셨어요?
      notes:
        - phrase: if you don't mind
          meaning: 괜찮으시다면
          explanation: 뒤에 my asking을 붙이면 사적인 질문을 조심스럽게 만드는 말이 돼요.
    - id: s-7304-01
      speaker: Megan
      english: For the first time in my life I blend in, until I open my mouth.
      korean: 태어나서 처음으로 사람들 틈에서 튀지 않아요. 입을 열기 전까지는요.
      notes:
        - phrase: blend in
          meaning: 눈에 띄지 않게 섞이다
          explanation: 겉모습이 튀지 않는다는 뜻이고, 소속감까지 말하려면 fit in을 써요.
    - id: s-7304-02
      speaker: Megan
      english: I was adopted at six months and raised in a tiny town in Minnesota.
      korean: 생후 6개월에 입양돼서 미네소타의 아주 작은 마을에서 자랐거든요.
    - id: s-7304-03
      speaker: Woosung
      english: I imagine people here take it for granted that you speak the language.
      korean: 여기 사람들은 한국어를 하실 거라고 당연히 여기겠네요.
      notes:
        - phrase: take it for granted
          meaning: 당연하게 여기다
          explanation: 확인도 없이 그렇다고 전제한다는 뜻으로, 내용은 that 뒤에 와요.
    - id: s-7304-04
      speaker: Megan
      english: A taxi driver scolded me for ten minutes for forgetting my roots.
      korean: 어떤 택시 기사님은 뿌리를 잊었다고 10분 동안 저를 나무라셨어요.
    - id: s-7304-05
      speaker: Megan
      english: When I finally managed to explain, he burst into tears and refused the fare.
      korean: 겨우 사정을 설명했더니 울음을 터뜨리시면서 요금을 안 받으시더라고요.
    - id: s-7304-06
      speaker: Woosung
      english: A lot of that generation feel guilty about the children who were sent abroad.
      korean: 그 세대엔 해외로 보낸 아이들에게 죄책감을 느끼는 분이 많아요.
    - id: s-7304-07
      speaker: Megan
      english: I could tell, but I ended up comforting him, which was exhausting in itself.
      korean: 그래 보였어요. 그런데 결국 제가 그분을 위로하게 됐고, 그것만으로도 지치더라고요.
    - id: s-7304-08
      speaker: Woosung
      english: Did you feel more at home growing up in the States?
      korean: 미국에서 자랄 땐 더 내 집 같았어요?
    - id: s-7304-09
      speaker: Megan
      english: Mostly, although strangers were forever asking where I was really from.
      korean: 대체로는요. 모르는 사람들이 진짜 출신이 어디냐고 끝없이 묻긴 했지만요.
      notes:
        - phrase: forever asking
          meaning: 끝도 없이 묻는
          explanation: 진행형에 forever나 always를 넣으면 되풀이되는 일에 대한 짜증이 담겨요.
    - id: s-7304-10
      speaker: Megan
      english: I suppose I'd convinced myself that everything would fall into place once I landed.
      korean: 여기 내리기만 하면 모든 게 제자리를 찾을 거라고 스스로 믿었나 봐요.
      notes:
        - phrase: fall into place
          meaning: 제자리를 찾다
          explanation: 퍼즐 조각이 맞춰지듯 일이 풀리거나 이해된다는 뜻이에요.
    - id: s-7304-11
      speaker: Woosung
      english: Has there been anything at all that felt familiar?
      korean: 익숙하게 느껴진 게 하나라도 있었어요?
    - id: s-7304-12
      speaker: Megan
      english: A woman at the market had exactly my laugh, and it stopped me in my tracks.
      korean: 시장에서 어떤 아주머니가 저랑 똑같이 웃어서 그 자리에 멈춰 섰어요.
      notes:
        - phrase: stopped me in my tracks
          meaning: 그 자리에 멈춰 서게 했다
          explanation: 놀라움이나 충격으로 갑자기 얼어붙었을 때 써요.
    - id: s-7304-13
      speaker: Woosung
      english: Are you planning to search for your birth family while you're here?
      korean: 여기 계시는 동안 친가족을 찾아보실 계획이에요?
    - id: s-7304-14
      speaker: Megan
      english: Everyone assumes that's why I came, but I'm not sure I'm ready.
      korean: 다들 그래서 온 줄 아는데, 준비가 됐는지 모르겠어요.
    - id: s-7304-15
      speaker: Megan
      english: For now, I'd just like to know what an ordinary Tuesday here would have been like.
      korean: 지금은 그냥 여기서 살았다면 평범한 화요일이 어땠을지 알고 싶어요.
    - id: s-7304-16
      speaker: Woosung
      english: My family has a very ordinary dinner every Tuesday, and you'd be welcome.
      korean: 저희 집은 화요일마다 아주 평범한 저녁을 먹는데, 오시면 환영이에요.
    - id: s-7304-17
      speaker: Megan
      english: I'd love that, as long as nobody goes to any trouble.
      korean: 정말 좋죠. 저 때문에 따로 준비하지만 않으신다면요.

- id: d-7305
  level: B2
  topic: Culture
  title: A stranger in my own country
  voices: { Kyungsoo: male, Fiona: female }
  sentences:
    - id: s-7305-00
      speaker: Fiona
      english: You must be relieved to be home after nine years in Canada.
      korean: 캐나다에서 9년 살다가 돌아왔으니 마음이 편하겠다.
    - id: s-7305-01
      speaker: Kyungsoo
      english: Oddly enough, coming back has been harder than leaving ever was.
      korean: 이상하게도 돌아온 게 떠날 때보다 더 힘들어.
      notes:
        - phrase: Oddly enough
          meaning: 이상하게도
          explanation: 예상과 반대되는 사실 앞에 써요. 이때 enough에 '충분히'라는 뜻은 없어요.
    - id: s-7305-02
      speaker: Kyungsoo
      english: I keep smiling at people in the elevator, and they think I'm selling something.
      korean: 엘리베이터에서 자꾸 사람들한테 웃는데, 다들 내가 뭘 팔려는 줄 알아.
    - id: s-7305-03
      speaker: Fiona
      english: That sounds like a classic case of reverse culture shock.
      korean: 전형적인 역문화 충격 같은데.
    - id: s-7305-04
      speaker: Kyungsoo
      english: Over there, people made allowances for me because I was a foreigner.
      korean: 거기선 내가 외국인이라고 사람들이 이해해 줬거든.
      notes:
        - phrase: made allowances for
          meaning: 사정을 감안해 줬다
          explanation: 용돈이라는 뜻의 allowance가 여기서는 너그럽게 봐주는 여유예요.
    - id: s-7305-05
      speaker: Kyungsoo
      english: Here I'm expected to know better, and even my slang is out of date.
      korean: 여기선 알 만한 사람 취급을 받는데, 내가 쓰는 유행어조차 옛날 거야.
      notes:
        - phrase: know better
          meaning: 그 정도는 알 만하다
          explanation: 그러면 안 된다는 걸 알 나이나 처지라는 뜻이에요.
    - id: s-7305-06
      speaker: Fiona
      english: Maybe the place you were homesick for doesn't quite exist anymore.
      korean: 네가 그리워하던 곳은 이제 그대로 남아 있지 않은 건지도 몰라.
    - id: s-7305-07
      speaker: Kyungsoo
      english: That's it exactly, and I can't say so without sounding like I'm showing off.
      korean: 바로 그거야. 그런데 그런 말을 하면 꼭 잘난 척처럼 들려.
    - id: s-7305-08
      speaker: Fiona
      english: Try treating it as a new country, and give yourself a year to adjust.
      korean: 새로운 나라라고 생각하고 적응할 시간을 1년쯤 가져 봐.

- id: d-7306
  level: B2
  topic: Culture
  title: Can I still love the songs?
  voices: { Nadine: female, Corbin: male }
  sentences:
    - id: s-7306-00
      speaker: Nadine
      english: I haven't been able to listen to his albums since the stories about him came out.
      korean: 그 가수에 대한 폭로가 나온 뒤로 앨범을 못 듣겠어.
    - id: s-7306-01
      speaker: Corbin
      english: Can't you separate the art from the artist, given that the songs haven't changed?
      korean: 노래가 달라진 건 아닌데 작품이랑 사람을 분리할 순 없어?
    - id: s-7306-02
      speaker: Nadine
      english: I might if he wrote symphonies, but these are songs about how tender he is.
      korean: 교향곡을 썼다면 모르겠는데, 자기가 얼마나 다정한지 노래한 곡들이잖아.
    - id: s-7306-03
      speaker: Corbin
      english: If we only kept work by decent people, the libraries would be half empty.
      korean: 괜찮은 사람들 작품만 남기면 도서관 절반이 빌걸.
    - id: s-7306-04
      speaker: Nadine
      english: The difference is that dead poets don't get paid every time I press play.
      korean: 차이는, 죽은 시인들은 내가 재생을 누를 때마다 돈을 받진 않는다는 거지.
    - id: s-7306-05
      speaker: Corbin
      english: Fair point, I wouldn't want to line his pockets either.
      korean: 그건 그래. 나도 그 사람 주머니를 불려 주긴 싫어.
      notes:
        - phrase: line his pockets
          meaning: 그의 배를 불리다
          explanation: 받을 자격이 없는 사람이 돈을 챙긴다는 비난이 담겨요.
    - id: s-7306-06
      speaker: Nadine
      english: What bothers me most is that those songs got me through my divorce.
      korean: 제일 속상한 건 그 노래들 덕에 이혼을 견뎌 냈다는 거야.
      notes:
        - phrase: got me through
          meaning: 견디게 해 줬다
          explanation: 힘든 시기에 버팀목이 된 사람이나 물건을 주어로 써요.
    - id: s-7306-07
      speaker: Corbin
      english: Whatever he did, the comfort you took from them was real.
      korean: 그 사람이 무슨 짓을 했든 네가 받은 위로는 진짜였어.
    - id: s-7306-08
      speaker: Nadine
      english: I'll hang on to the records, then, but they're staying in the closet for now.
      korean: 그럼 음반은 갖고 있을게. 그래도 당분간은 벽장에 둘 거야.
      notes:
        - phrase: hang on to
          meaning: 버리지 않고 갖고 있다
          explanation: 처분할까 하던 것을 일단 간직한다는 느낌의 구어예요.

- id: d-7307
  level: B2
  topic: Culture
  title: Is this dish authentic?
  voices: { Critic: male, Chef: female }
  sentences:
    - id: s-7307-00
      speaker: Critic
      english: Some would say that putting butter in kimchi stew is hardly authentic.
      korean: 김치찌개에 버터를 넣는 건 정통이라고 하기 어렵다는 의견도 있을 텐데요.
    - id: s-7307-01
      speaker: Chef
      english: Authentic to when, though, since chili peppers only reached Korea about four centuries ago?
      korean: 그런데 어느 시대의 정통이요? 고추가 한국에 들어온 것도 400년쯤밖에 안 됐는데요.
    - id: s-7307-02
      speaker: Chef
      english: Somebody's grandmother was probably horrified the first time kimchi turned red.
      korean: 김치가 처음 빨개졌을 때도 누군가의 할머니는 기겁하셨을 거예요.
    - id: s-7307-03
      speaker: Critic
      english: Surely that doesn't mean anything goes, or the name would be meaningless.
      korean: 그렇다고 뭐든 된다는 뜻은 아니겠죠. 그러면 이름이 무의미해지니까요.
      notes:
        - phrase: anything goes
          meaning: 무엇이든 허용된다
          explanation: 규칙이나 제한이 전혀 없는 상태를 말해요.
    - id: s-7307-04
      speaker: Chef
      english: No, you have to know the rules inside out before you bend them.
      korean: 그럼요, 규칙을 비틀려면 먼저 속속들이 알아야죠.
      notes:
        - phrase: inside out
          meaning: 속속들이
          explanation: know와 쓰면 완벽히 안다는 뜻이고, 옷에 쓰면 뒤집어 입었다는 뜻이에요.
    - id: s-7307-05
      speaker: Critic
      english: Is there any change that you'd flatly refuse to make?
      korean: 절대 안 하겠다 싶은 변화도 있나요?
    - id: s-7307-06
      speaker: Chef
      english: I won't water it down for people who are nervous about the smell.
      korean: 냄새를 부담스러워하는 사람들 때문에 맛을 순하게 만들진 않을 거예요.
      notes:
        - phrase: water it down
          meaning: 약하게 만들다
          explanation: 물을 탄다는 뜻에서, 내용이나 주장을 무난하게 만든다는 뜻으로 넓어졌어요.
    - id: s-7307-07
      speaker: Critic
      english: So where did the idea for the butter come from in the end?
      korean: 그래서 버터는 결국 어디서 나온 발상인가요?
    - id: s-7307-08
      speaker: Chef
      english: My mother made it that way in Ohio, so to me it tastes like home.
      korean: 어머니가 오하이오에서 그렇게 끓여 주셨어요. 그래서 저한텐 그게 집 맛이에요.

- id: d-7308
  level: B2
  topic: Culture
  title: Seven years as a trainee
  voices: { Host: male, Sarang: female }
  sentences:
    - id: s-7308-00
      speaker: Host
      english: You trained for seven years to be a pop idol and never got to debut.
      korean: 아이돌이 되려고 7년을 연습했지만 끝내 데뷔는 못 하셨죠.
    - id: s-7308-01
      speaker: Sarang
      english: That's right, and at twenty-one I was told I was past my prime.
      korean: 맞아요, 스물한 살에 전성기가 지났다는 말을 들었어요.
      notes:
        - phrase: past my prime
          meaning: 전성기가 지난
          explanation: prime은 가장 좋은 시절이에요. 한창때는 in my prime이라고 해요.
    - id: s-7308-02
      speaker: Host
      english: Fans see the polished performances, but what goes on behind the scenes?
      korean: 팬들은 완성된 무대만 보는데, 그 뒤에선 어떤 일이 벌어지나요?
      notes:
        - phrase: behind the scenes
          meaning: 무대 뒤에서
          explanation: 우리는 '비하인드'만 떼어 쓰지만 영어에서는 the scenes까지 말해요.
    - id: s-7308-03
      speaker: Sarang
      english: We were ranked every month, so your closest friends were also your competition.
      korean: 매달 순위를 매겼으니까 제일 친한 친구가 경쟁자이기도 했어요.
    - id: s-7308-04
      speaker: Host
      english: Foreign journalists often describe the whole system as a factory.
      korean: 외국 기자들은 그 시스템 전체를 흔히 공장에 비유하죠.
    - id: s-7308-05
      speaker: Sarang
      english: I find that a little insulting, as if we had no ambition of our own.
      korean: 그 말은 좀 모욕적이에요. 저희에겐 자기 꿈이 없었던 것처럼 들리거든요.
    - id: s-7308-06
      speaker: Sarang
      english: That said, no fourteen-year-old should be weighed in front of her classmates.
      korean: 그렇긴 해도 열네 살짜리가 동기들 앞에서 몸무게를 재는 일은 없어야죠.
      notes:
        - phrase: That said
          meaning: 그렇긴 해도
          explanation: 방금 한 말을 유지하면서 반대쪽 면을 덧붙일 때 써요.
    - id: s-7308-07
      speaker: Host
      english: Knowing what you know now, would you do it all over again?
      korean: 지금 아는 걸 그때도 알았다면 다시 하시겠어요?
    - id: s-7308-08
      speaker: Sarang
      english: Probably, but I'd finish school, and I tell my dance students the same thing.
      korean: 아마도요. 하지만 학교는 마칠 거예요. 제 댄스 수강생들한테도 그렇게 말해요.

- id: d-7309
  level: B2
  topic: Culture
  title: The last speakers of an island language
  voices: { Linguist: female, Tobias: male }
  sentences:
    - id: s-7309-00
      speaker: Tobias
      english: Isn't the way people speak on Jeju just a strong regional accent?
      korean: 제주 사람들 말은 그냥 억양이 센 사투리 아닌가요?
    - id: s-7309-01
      speaker: Linguist
      english: Mainland Koreans can barely follow it, so many linguists consider it a separate language.
      korean: 육지 사람들은 거의 못 알아들어서 별개의 언어로 보는 언어학자가 많아요.
    - id: s-7309-02
      speaker: Linguist
      english: Most fluent speakers are over seventy, so we're racing against the clock.
      korean: 유창한 분들이 대부분 일흔이 넘어서 시간과 싸우고 있어요.
      notes:
        - phrase: racing against the clock
          meaning: 시간과 싸우는
          explanation: 기한이 닥쳐서 몹시 서두르는 상황에 써요.
    - id: s-7309-03
      speaker: Tobias
      english: Why didn't they pass it on to their own children?
      korean: 그분들은 왜 자녀에게 물려주지 않았을까요?
    - id: s-7309-04
      speaker: Linguist
      english: They were punished for using it at school and didn't want it holding their kids back.
      korean: 학교에서 그 말을 쓰다 벌을 받았고, 그게 자식들 발목을 잡는 걸 원치 않으셨죠.
      notes:
        - phrase: holding their kids back
          meaning: 자식의 발목을 잡는
          explanation: hold back은 발전이나 성공을 가로막는다는 뜻이에요.
    - id: s-7309-05
      speaker: Tobias
      english: At the risk of sounding heartless, isn't life easier when everyone speaks the same way?
      korean: 매정하게 들릴지 모르지만, 다 같은 말을 쓰면 살기 편하지 않나요?
      notes:
        - phrase: At the risk of
          meaning: ~할 위험을 무릅쓰고
          explanation: sounding과 형용사를 붙여, 거슬릴 수 있는 말을 미리 누그러뜨려요.
    - id: s-7309-06
      speaker: Linguist
      english: Easier, yes, but they have names for winds and tides that exist nowhere else.
      korean: 편하긴 하죠. 하지만 거기엔 다른 어디에도 없는 바람과 물때의 이름이 있어요.
    - id: s-7309-07
      speaker: Tobias
      english: Can recordings and dictionaries realistically keep a language alive?
      korean: 녹음과 사전으로 현실적으로 언어를 살릴 수 있나요?
    - id: s-7309-08
      speaker: Linguist
      english: Not on their own, which is why we're bringing the grandmothers into kindergartens.
      korean: 그것만으로는 안 되죠. 그래서 할머니들을 유치원으로 모시고 있어요.

- id: d-7310
  level: B2
  topic: Culture
  title: Is the mop part of the exhibit?
  voices: { Visitor: male, Guard: female }
  sentences:
    - id: s-7310-00
      speaker: Visitor
      english: I find this piece a rather moving comment on the invisibility of labor.
      korean: 이 작품은 보이지 않는 노동에 대한 꽤 감동적인 메시지 같네요.
    - id: s-7310-01
      speaker: Guard
      english: I hate to disappoint you, but that's the cleaner's mop, and she's on her break.
      korean: 실망시켜 드려 죄송하지만 그건 청소하시는 분 대걸레예요. 지금 휴식 중이시고요.
    - id: s-7310-02
      speaker: Visitor
      english: I may have been reading a little too much into it.
      korean: 제가 의미를 좀 과하게 부여했나 보군요.
      notes:
        - phrase: too much into it
          meaning: 지나친 의미를
          explanation: read와 함께 써서 없는 속뜻까지 읽어 낸다는 뜻이 돼요.
    - id: s-7310-03
      speaker: Guard
      english: Even so, you're the first person who's noticed her work all year.
      korean: 그래도 올해 그분 일을 알아봐 주신 건 손님이 처음이에요.

- id: d-7311
  level: B2
  topic: Culture
  title: Editing a childhood classic
  voices: { Editor: male, Beatrice: female }
  sentences:
    - id: s-7311-00
      speaker: Editor
      english: We'd like to remove a few passages from your grandfather's book before reissuing it.
      korean: 할아버님 책을 재출간하기 전에 몇 대목을 빼고 싶습니다.
    - id: s-7311-01
      speaker: Editor
      english: The description of the Chinese cook, in particular, hasn't aged well.
      korean: 특히 중국인 요리사 묘사는 지금 보면 문제가 있어요.
      notes:
        - phrase: hasn't aged well
          meaning: 지금 보면 부적절하다
          explanation: 시대가 바뀌어 불편하거나 촌스러워진 작품과 발언에 써요.
    - id: s-7311-02
      speaker: Beatrice
      english: It makes me cringe too, but he was a product of his time.
      korean: 저도 낯 뜨겁지만 할아버지도 그 시대 사람이었어요.
      notes:
        - phrase: makes me cringe
          meaning: 낯 뜨겁게 하다
          explanation: 민망해서 몸이 움츠러드는 느낌으로, '오글거린다'에도 가까워요.
    - id: s-7311-03
      speaker: Beatrice
      english: If we quietly tidy it up, aren't we pretending those attitudes never existed?
      korean: 슬쩍 손봐 버리면 그런 태도가 없었던 척하는 거 아닌가요?
    - id: s-7311-04
      speaker: Editor
      english: For adult readers I'd agree, but this is read to five-year-olds at bedtime.
      korean: 성인 독자라면 동의하겠지만 이건 다섯 살 아이들에게 잠자리에서 읽어 주는 책이에요.
    - id: s-7311-05
      speaker: Editor
      english: My own daughter asked me why the cook talked like that and looked like her.
      korean: 제 딸은 요리사가 왜 저렇게 말하고 왜 자기랑 닮았냐고 묻더군요.
    - id: s-7311-06
      speaker: Beatrice
      english: That's hard to argue with, though I'm uneasy about putting words in his mouth.
      korean: 그건 반박하기 어렵네요. 그래도 할아버지가 안 하신 말을 지어 넣는 건 마음에 걸려요.
      notes:
        - phrase: putting words in his mouth
          meaning: 하지 않은 말을 한 것처럼 만드는
          explanation: 말다툼에서 내 말을 왜곡하지 말라고 할 때도 이 표현을 써요.
    - id: s-7311-07
      speaker: Editor
      english: We'd only cut, never add, and a note would explain what was changed.
      korean: 빼기만 하고 보태지는 않을 겁니다. 뭘 바꿨는지도 안내문으로 밝히고요.
    - id: s-7311-08
      speaker: Beatrice
      english: I'll agree on the condition that the original stays available in libraries.
      korean: 원본을 도서관에서 계속 볼 수 있게 한다는 조건이면 동의할게요.

- id: d-7312
  level: B2
  topic: Culture
  title: An arranged marriage by choice
  voices: { Deepa: female, Connor: male }
  sentences:
    - id: s-7312-00
      speaker: Connor
      english: I hope this isn't out of line, but I was surprised your marriage was arranged.
      korean: 주제넘은 말이 아니었으면 하는데, 중매로 결혼하셨다니 놀랐어요.
      notes:
        - phrase: out of line
          meaning: 도를 넘은
          explanation: 말이나 행동이 자기 처지에서 지켜야 할 선을 벗어났다는 뜻이에요.
    - id: s-7312-01
      speaker: Deepa
      english: People tend to confuse arranged with forced, and I turned down eleven men.
      korean: 중매를 강제랑 혼동하는 분이 많은데, 저는 열한 명을 거절했어요.
    - id: s-7312-02
      speaker: Connor
      english: Still, wasn't it strange to have your parents narrow down the candidates?
      korean: 그래도 부모님이 후보를 추리시는 게 이상하지 않았어요?
      notes:
        - phrase: narrow down
          meaning: 범위를 좁히다
          explanation: 여러 선택지를 몇 개로 줄여 갈 때 써요.
    - id: s-7312-03
      speaker: Deepa
      english: You let an app do it, and my parents have at least met me.
      korean: 코너 씨는 앱에 맡기잖아요. 저희 부모님은 적어도 저를 만나 보셨고요.
    - id: s-7312-04
      speaker: Connor
      english: But how could you commit to someone you weren't in love with yet?
      korean: 하지만 아직 사랑하지도 않는 사람과 어떻게 평생을 약속해요?
    - id: s-7312-05
      speaker: Deepa
      english: We saw love as something you build rather than something you stumble upon.
      korean: 저희는 사랑을 우연히 만나는 게 아니라 쌓아 가는 거라고 봤어요.
      notes:
        - phrase: stumble upon
          meaning: 우연히 마주치다
          explanation: 발이 걸리듯, 찾지 않던 것을 뜻밖에 발견한다는 뜻이에요.
    - id: s-7312-06
      speaker: Connor
      english: Would you say it works out that well for most people?
      korean: 대부분 그렇게 잘 풀린다고 보세요?
    - id: s-7312-07
      speaker: Deepa
      english: I wouldn't romanticize it, because my cousin was under enormous pressure to say yes.
      korean: 미화하진 않을래요. 제 사촌은 승낙하라는 압박을 엄청 받았거든요.
    - id: s-7312-08
      speaker: Deepa
      english: It only works when you're genuinely free to walk away.
      korean: 정말 자유롭게 거절할 수 있을 때만 제대로 되는 방식이에요.

- id: d-7313
  level: B2
  topic: Culture
  title: Do I need an English name?
  voices: { Seunghyun: male, Odette: female }
  sentences:
    - id: s-7313-00
      speaker: Seunghyun
      english: I've gone by Steve for ten years, but I'm thinking of dropping it.
      korean: 10년 동안 스티브라는 이름을 썼는데 이제 그만 쓸까 해.
      notes:
        - phrase: gone by
          meaning: ~라는 이름으로 통해 온
          explanation: 본명과 다른 이름을 쓴다고 할 때 I go by로 소개해요.
    - id: s-7313-01
      speaker: Odette
      english: I'm embarrassed to say I never realized it wasn't your real name.
      korean: 부끄럽지만 그게 본명이 아닌 줄 전혀 몰랐어.
    - id: s-7313-02
      speaker: Seunghyun
      english: A teacher picked it off a list, and it stuck because it saved everyone trouble.
      korean: 선생님이 목록에서 골라 준 건데, 다들 편해하니까 그대로 굳었어.
      notes:
        - phrase: it stuck
          meaning: 그대로 굳어졌다
          explanation: 별명이나 습관이 떨어지지 않고 계속 남았다는 뜻이에요.
    - id: s-7313-03
      speaker: Odette
      english: What's brought on the change of heart after all this time?
      korean: 이제 와서 마음이 바뀐 계기가 뭐야?
      notes:
        - phrase: change of heart
          meaning: 심경의 변화
          explanation: 단순한 계획 변경보다 태도나 감정이 달라졌을 때 써요.
    - id: s-7313-04
      speaker: Seunghyun
      english: I found out my grandfather spent a month choosing the characters for mine.
      korean: 할아버지가 내 이름 한자를 고르느라 한 달을 쓰셨다는 걸 알게 됐어.
    - id: s-7313-05
      speaker: Seunghyun
      english: Then again, I dread hearing it mispronounced in every single meeting.
      korean: 한편으론 회의 때마다 틀린 발음을 들을 생각에 겁도 나.
    - id: s-7313-06
      speaker: Odette
      english: We all learned to order a croissant, so we can manage two syllables.
      korean: 다들 크루아상 주문하는 법도 배웠는데 두 음절쯤은 할 수 있지.
    - id: s-7313-07
      speaker: Seunghyun
      english: My sister loves having an English name, so I'm not trying to make a statement.
      korean: 누나는 영어 이름 있는 걸 좋아해. 그러니 무슨 주장을 하려는 건 아니야.
    - id: s-7313-08
      speaker: Odette
      english: You don't need a reason, so say it slowly and correct me until it's right.
      korean: 이유는 필요 없어. 천천히 말해 주고 맞을 때까지 고쳐 줘.

- id: d-7314
  level: B2
  topic: Culture
  title: Insulted like one of the family
  voices: { Minseok: male, Tegan: female }
  sentences:
    - id: s-7314-00
      speaker: Minseok
      english: My Australian teammates used to be so polite, and now they mock everything I do.
      spoken: My Australian teammates yoost to be so polite, and now they mock everything I do.
      korean: 호주 팀 동료들이 전엔 그렇게 공손하더니 이젠 제가 뭘 해도 놀려요.
    - id: s-7314-01
      speaker: Tegan
      english: Don't take it personally, because we only tease people we've decided to keep.
      korean: 기분 나쁘게 받아들이지 마세요. 우린 곁에 두기로 한 사람만 놀리거든요.
      notes:
        - phrase: take it personally
          meaning: 자기에 대한 공격으로 받아들이다
          explanation: 상대가 상처받지 않게 달랠 때 주로 부정문으로 써요.
    - id: s-7314-02
      speaker: Minseok
      english: So all that courtesy in the first month meant they were keeping their distance?
      korean: 그럼 첫 달의 그 예의는 거리를 두고 있었다는 뜻이에요?
    - id: s-7314-03
      speaker: Tegan
      english: More or less, so feel free to give as good as you get.
      korean: 대충 그렇죠. 그러니 받은 만큼 마음껏 되갚아 주세요.

- id: d-7315
  level: B2
  topic: Culture
  title: What to do with the founder's statue
  voices: { Historian: female, Mr. Pike: male, Andre: male-2 }
  sentences:
    - id: s-7315-00
      speaker: Mr. Pike
      english: That man founded this college, and taking his statue down would be erasing history.
      korean: 저분이 이 대학을 세웠습니다. 동상을 내리는 건 역사를 지우는 일이에요.
    - id: s-7315-01
      speaker: Andre
      english: He founded it with money from mines where children like my great-grandfather worked.
      korean: 제 증조할아버지 같은 아이들이 일하던 광산에서 번 돈으로 세운 거죠.
    - id: s-7315-02
      speaker: Andre
      english: Remembering him is one thing, but we don't have to put him on a pedestal.
      korean: 기억하는 건 그렇다 쳐도 떠받들 필요는 없습니다.
      notes:
        - phrase: on a pedestal
          meaning: 떠받들어진
          explanation: 동상 받침대에 올린다는 말로, 사람을 흠 없는 존재처럼 우러를 때 써요.
    - id: s-7315-03
      speaker: Historian
      english: It's worth noting that the statue went up sixty years after his death.
      korean: 이 동상이 사후 60년 만에 세워졌다는 점은 짚어 둘 만합니다.
      notes:
        - phrase: It's worth noting
          meaning: 짚어 둘 만하다
          explanation: 놓치기 쉬운 사실을 토론에 차분히 보탤 때 써요.
    - id: s-7315-04
      speaker: Historian
      english: It tells us less about him than about what the college wanted to believe.
      korean: 그 사람보다는 대학이 무엇을 믿고 싶어 했는지를 더 잘 보여 주죠.
    - id: s-7315-05
      speaker: Mr. Pike
      english: His scholarship got me out of those same mines, and that counts too.
      korean: 저는 그분 장학금 덕에 바로 그 광산을 벗어났습니다. 그것도 중요해요.
    - id: s-7315-06
      speaker: Historian
      english: Both things are true, and at present the plaque mentions only one of them.
      korean: 둘 다 사실인데, 지금 안내판에는 한쪽만 적혀 있습니다.
    - id: s-7315-07
      speaker: Andre
      english: I'd meet you halfway if the children's names stood beside him, just as tall.
      korean: 아이들 이름을 그 옆에 같은 높이로 세운다면 저도 절충하겠습니다.
      notes:
        - phrase: meet you halfway
          meaning: 절충하다
          explanation: 서로 절반씩 걸어와 만나듯 양쪽이 조금씩 양보한다는 뜻이에요.
    - id: s-7315-08
      speaker: Mr. Pike
      english: If you can track down the names, I'll help raise the money.
      korean: 이름을 찾아낼 수 있다면 모금은 제가 돕겠습니다.

- id: d-7316
  level: B2
  topic: Culture
  title: Paper that lasts a thousand years
  voices: { Master: male, Ingrid: female }
  sentences:
    - id: s-7316-00
      speaker: Ingrid
      english: Our library in Europe uses your mulberry paper to repair medieval manuscripts.
      korean: 유럽에 있는 저희 도서관은 선생님의 한지로 중세 필사본을 복원해요.
    - id: s-7316-01
      speaker: Ingrid
      english: I wanted to see for myself why nothing else comes close.
      korean: 왜 다른 종이는 비교가 안 되는지 직접 보고 싶었어요.
      notes:
        - phrase: comes close
          meaning: 견줄 만하다
          explanation: nothing이나 nobody와 함께 써서 독보적이라고 칭찬해요.
    - id: s-7316-02
      speaker: Master
      english: There's no secret to speak of, apart from refusing to cut corners.
      korean: 대충 하지 않는다는 것 말고는 이렇다 할 비결이 없어요.
      notes:
        - phrase: cut corners
          meaning: 절차를 건너뛰다
          explanation: 모퉁이를 질러가듯 시간이나 돈을 아끼려고 대충 한다는 뜻이에요.
    - id: s-7316-03
      speaker: Master
      english: The bark is steamed, peeled, boiled, and beaten before it ever resembles paper.
      korean: 껍질을 찌고 벗기고 삶고 두드려야 겨우 종이 비슷해집니다.
    - id: s-7316-04
      speaker: Ingrid
      english: Why do you work in the dead of winter, when the water is nearly frozen?
      korean: 왜 물이 얼다시피 하는 한겨울에 작업하세요?
      notes:
        - phrase: the dead of winter
          meaning: 한겨울
          explanation: 가장 깊고 고요한 때를 dead로 표현해요. 한밤중은 the dead of night예요.
    - id: s-7316-05
      speaker: Master
      english: The cold keeps the mixture from spoiling, so the sheets come out firmer.
      korean: 추워야 재료가 상하지 않아서 종이가 더 짱짱하게 나와요.
    - id: s-7316-06
      speaker: Ingrid
      english: I noticed you rock the screen sideways as well as back and forth.
      korean: 발을 앞뒤로만이 아니라 옆으로도 흔드시더군요.
    - id: s-7316-07
      speaker: Master
      english: That makes the fibers cross, which is why it's so difficult to tear.
      korean: 그래야 섬유가 엇갈려서 잘 안 찢어지는 겁니다.
    - id: s-7316-08
      speaker: Ingrid
      english: How long did it take you to get the hang of that movement?
      korean: 그 동작의 요령을 익히는 데 얼마나 걸리셨어요?
      notes:
        - phrase: get the hang of
          meaning: 요령을 터득하다
          explanation: 설명보다 반복으로 감을 잡는 기술에 써요.
    - id: s-7316-09
      speaker: Master
      english: About ten years, although my father would have said I'm still learning.
      korean: 10년쯤이요. 아버지라면 아직 배우는 중이라고 하셨겠지만요.
    - id: s-7316-10
      speaker: Ingrid
      english: Is there anyone lined up to take over when you retire?
      korean: 은퇴하시면 이어받기로 한 사람이 있나요?
      notes:
        - phrase: lined up
          meaning: 미리 마련된
          explanation: 사람이나 일자리가 다음 차례로 준비돼 있다는 뜻이에요.
    - id: s-7316-11
      speaker: Master
      english: I've had six apprentices, and I can't blame any of them for leaving.
      korean: 제자가 여섯 있었는데, 떠났다고 누구 하나 탓할 수가 없어요.
    - id: s-7316-12
      speaker: Master
      english: Everyone calls the craft priceless, and then they buy the cheap imported kind.
      korean: 다들 값을 매길 수 없는 기술이라면서 값싼 수입 종이를 사거든요.
    - id: s-7316-13
      speaker: Ingrid
      english: Doesn't the government support you as part of the national heritage?
      korean: 국가유산이라고 정부에서 지원해 주지 않나요?
    - id: s-7316-14
      speaker: Master
      english: It does, and I'm grateful, but a tradition needs customers more than it needs awards.
      korean: 해 주죠, 고맙고요. 하지만 전통에는 상보다 손님이 더 필요해요.
    - id: s-7316-15
      speaker: Ingrid
      english: If several libraries committed to a yearly order, could an apprentice make a living?
      korean: 도서관 몇 곳이 해마다 주문하기로 하면 제자가 생계를 꾸릴 수 있을까요?
      notes:
        - phrase: make a living
          meaning: 생계를 꾸리다
          explanation: 부자가 되는 게 아니라 먹고살 만큼 번다는 뜻이에요.
    - id: s-7316-16
      speaker: Master
      english: With five years guaranteed, I believe the last one would come back.
      korean: 5년만 보장되면 마지막 제자는 돌아올 겁니다.
    - id: s-7316-17
      speaker: Ingrid
      english: Then give me some samples, and I'll start writing to my colleagues tonight.
      korean: 그럼 견본을 좀 주세요. 오늘 밤부터 동료들에게 편지를 쓸게요.

- id: d-7317
  level: B2
  topic: Culture
  title: Yet another remake
  voices: { Lionel: male, Patrice: female }
  sentences:
    - id: s-7317-00
      speaker: Lionel
      english: Every film showing this weekend is a sequel or a remake of something.
      korean: 이번 주말 상영작은 전부 속편 아니면 리메이크야.
    - id: s-7317-01
      speaker: Patrice
      english: With budgets that size, you can hardly blame the studios for playing it safe.
      korean: 제작비가 그 정도면 영화사가 안전하게 간다고 탓하기도 어렵지.
      notes:
        - phrase: playing it safe
          meaning: 안전한 쪽을 택하는
          explanation: 실패가 두려워 모험을 피한다는 뜻으로, it은 특별히 가리키는 게 없어요.
    - id: s-7317-02
      speaker: Patrice
      english: Besides, when something original did come out, you waited to stream it.
      korean: 게다가 독창적인 게 나왔을 땐 너도 스트리밍 뜰 때까지 기다렸잖아.
    - id: s-7317-03
      speaker: Lionel
      english: Guilty as charged, so let's see what's on at the independent theater.
      korean: 할 말 없네. 그럼 독립 영화관에선 뭐 하는지 보자.
      notes:
        - phrase: Guilty as charged
          meaning: 지적한 그대로야
          explanation: 법정 용어를 빌려 가벼운 잘못을 순순히 인정하는 말이에요.

- id: d-7318
  level: B2
  topic: Culture
  title: The masterpiece is a fake
  voices: { Appraiser: female, Mr. Lowe: male }
  sentences:
    - id: s-7318-00
      speaker: Appraiser
      english: There's no easy way to say this, but your painting is almost certainly a forgery.
      korean: 말씀드리기 어렵지만 이 그림은 거의 확실히 위작입니다.
      notes:
        - phrase: no easy way to say
          meaning: 말 꺼내기가 어려운
          explanation: 나쁜 소식을 전하기 직전에 상대가 마음의 준비를 하게 해요.
    - id: s-7318-01
      speaker: Appraiser
      english: The white paint wasn't invented until thirty years after the artist died.
      korean: 이 흰색 물감은 화가가 죽고 30년이 지나서야 발명됐어요.
    - id: s-7318-02
      speaker: Mr. Lowe
      english: Three different experts have stood on that very spot and called it a masterpiece.
      korean: 전문가 세 명이 바로 그 자리에 서서 걸작이라고 했는데요.
    - id: s-7318-03
      speaker: Appraiser
      english: They were taken in by an exceptionally gifted painter, if that's any consolation.
      korean: 위로가 될지 모르겠지만, 그분들은 대단히 뛰어난 화가에게 속은 겁니다.
      notes:
        - phrase: taken in
          meaning: 속아 넘어간
          explanation: 그럴듯한 겉모습을 믿어 버렸다는 뜻으로 주로 수동형으로 써요.
    - id: s-7318-04
      speaker: Mr. Lowe
      english: It's the same picture it was this morning, so why does it already look worse?
      korean: 오늘 아침이랑 같은 그림인데 왜 벌써 못해 보일까요?
    - id: s-7318-05
      speaker: Appraiser
      english: I suspect we value the sense of contact with a person as much as the image.
      korean: 우리가 그림만큼이나 한 사람과 닿아 있다는 느낌을 귀하게 여겨서일 겁니다.
    - id: s-7318-06
      speaker: Mr. Lowe
      english: My late wife looked at it every day for forty years and never tired of it.
      korean: 세상을 떠난 아내는 40년 동안 매일 보면서도 질려하지 않았어요.
      notes:
        - phrase: late wife
          meaning: 세상을 떠난 아내
          explanation: 사람을 가리키는 명사 앞의 late는 고인이라는 뜻의 정중한 표현이에요.
    - id: s-7318-07
      speaker: Appraiser
      english: Then it still connects you to someone, whatever it would fetch at auction.
      korean: 그럼 경매에서 얼마를 받든 이 그림은 여전히 누군가와 이어 주는 거네요.
    - id: s-7318-08
      speaker: Mr. Lowe
      english: Put the truth in your report, and help me hang it back up.
      korean: 보고서엔 사실대로 쓰시고, 다시 거는 것 좀 도와주세요.

- id: d-7319
  level: B2
  topic: Culture
  title: Can you do it with an accent?
  voices: { Director: female, Jin: male }
  sentences:
    - id: s-7319-00
      speaker: Director
      english: That was a lovely reading, but could you try it with more of an accent?
      korean: 연기 좋았어요. 그런데 억양을 좀 더 넣어서 해 볼 수 있을까요?
    - id: s-7319-01
      speaker: Jin
      english: I can, but the script says he was born and raised in Chicago.
      korean: 할 수는 있는데, 대본엔 시카고에서 나고 자란 인물이라고 돼 있어요.
      notes:
        - phrase: born and raised
          meaning: 나고 자란
          explanation: 토박이임을 말할 때 이 순서 그대로 한 덩어리로 써요.
    - id: s-7319-02
      speaker: Director
      english: I just thought it might make the scene a little funnier.
      korean: 그러면 장면이 좀 더 웃길 것 같아서요.
    - id: s-7319-03
      speaker: Jin
      english: In that case, the accent would be the punch line, and I'm not comfortable with that.
      korean: 그러면 억양 자체가 웃음거리가 되는 건데, 그건 불편합니다.
      notes:
        - phrase: punch line
          meaning: 웃음이 터지는 대목
          explanation: 농담의 마지막 한 방을 말해요. 사람이 punch line이 되면 놀림감이라는 뜻이에요.
    - id: s-7319-04
      speaker: Director
      english: Plenty of people do speak that way, so isn't avoiding it a kind of snobbery?
      korean: 실제로 그렇게 말하는 사람도 많은데, 피하는 것도 일종의 우월 의식 아닌가요?
    - id: s-7319-05
      speaker: Jin
      english: My father does, and I'd be proud to play him as a fully rounded character.
      korean: 저희 아버지가 그러세요. 입체적인 인물로라면 자랑스럽게 연기할 거예요.
    - id: s-7319-06
      speaker: Jin
      english: He's the wittiest man I know, but people laugh with him, not at his expense.
      korean: 제가 아는 가장 재치 있는 분인데, 사람들은 아버지와 함께 웃지 아버지를 놀리며 웃진 않아요.
      notes:
        - phrase: at his expense
          meaning: 그를 희생양 삼아
          explanation: 원래 '그의 비용으로'라는 뜻인데, 농담에 쓰면 그 사람을 깎아내린다는 뜻이에요.
    - id: s-7319-07
      speaker: Director
      english: If the scene isn't funny without it, I suppose that's the script's problem.
      korean: 그게 없어서 장면이 안 웃기다면 대본의 문제겠네요.
    - id: s-7319-08
      speaker: Director
      english: Take it from the top, and do it the way you hear him.
      korean: 처음부터 다시 가죠. 본인이 생각하는 목소리대로 해 보세요.

- id: d-7320
  level: B2
  topic: Culture
  title: A nation in a hurry
  voices: { Marta: female, Hyunsik: male }
  sentences:
    - id: s-7320-00
      speaker: Marta
      english: I've noticed the close button is worn smooth in every elevator in Seoul.
      spoken: I've noticed the cloze button is worn smooth in every elevator in Seoul.
      korean: 서울은 엘리베이터마다 닫힘 버튼이 반들반들하게 닳아 있더라고요.
    - id: s-7320-01
      speaker: Hyunsik
      english: We rebuilt the country in one generation, so hurrying became second nature.
      korean: 한 세대 만에 나라를 다시 세우다 보니 서두르는 게 몸에 뱄어요.
      notes:
        - phrase: second nature
          meaning: 몸에 밴 습관
          explanation: 타고난 것처럼 생각 없이도 나오는 행동을 말해요.
    - id: s-7320-02
      speaker: Marta
      english: I used to roll my eyes, but now a two-day delivery feels like an insult.
      spoken: I yoost to roll my eyes, but now a two-day delivery feels like an insult.
      korean: 전엔 어이없어했는데 이제는 배송이 이틀 걸리면 모욕처럼 느껴져요.
    - id: s-7320-03
      speaker: Hyunsik
      english: It's wonderful when you're the customer, and exhausting when you're the one being hurried.
      korean: 손님일 땐 참 좋은데, 재촉받는 쪽일 땐 진이 빠지죠.

- id: d-7321
  level: B2
  topic: Culture
  title: An ancient custom from the eighties
  voices: { Student: male, Archivist: female }
  sentences:
    - id: s-7321-00
      speaker: Student
      english: I'm tracing the origins of our town's ancient lantern procession for my thesis.
      korean: 논문 때문에 우리 고장의 유서 깊은 등불 행렬의 기원을 추적하고 있어요.
    - id: s-7321-01
      speaker: Archivist
      english: Then brace yourself, because it was dreamed up by the tourist office in the eighties.
      korean: 그럼 마음 단단히 먹어요. 그거 80년대에 관광과에서 만들어 낸 거예요.
      notes:
        - phrase: brace yourself
          meaning: 마음의 준비를 하다
          explanation: 충격에 대비해 몸을 버틴다는 말로, 놀랄 소식 앞에 써요.
    - id: s-7321-02
      speaker: Student
      english: But the brochure says it's been held since time immemorial.
      korean: 하지만 안내 책자엔 아득한 옛날부터 열렸다고 돼 있는데요.
      notes:
        - phrase: since time immemorial
          meaning: 아득한 옛날부터
          explanation: 형용사가 명사 뒤에 오는 굳은 표현으로, 문어적인 느낌이 나요.
    - id: s-7321-03
      speaker: Archivist
      english: I typed that brochure myself. We needed to fill the hotels in November.
      korean: 그 책자 내가 직접 타자 쳤어요. 11월에 호텔을 채워야 했거든요.
    - id: s-7321-04
      speaker: Student
      english: So the thing I've been moved by every year of my life is a marketing stunt?
      korean: 그럼 제가 평생 해마다 감동한 게 홍보용 이벤트였다고요?
    - id: s-7321-05
      speaker: Archivist
      english: It started out as one, but then people began writing names on the lanterns.
      korean: 시작은 그랬죠. 그런데 사람들이 등에 이름을 적기 시작했어요.
    - id: s-7321-06
      speaker: Archivist
      english: That was the winter after the ferry accident, and it took on a life of its own.
      korean: 여객선 사고가 난 그해 겨울이었는데, 그때부터 행사가 우리 손을 떠나 저절로 커졌죠.
      notes:
        - phrase: a life of its own
          meaning: 그 자체의 생명력
          explanation: take on과 함께 써서 만든 사람의 의도를 넘어 커졌다는 뜻이 돼요.
    - id: s-7321-07
      speaker: Student
      english: That's a far more interesting thesis than the one I was planning to write.
      korean: 제가 쓰려던 것보다 훨씬 흥미로운 논문이 되겠는데요.
    - id: s-7321-08
      speaker: Student
      english: Would you be willing to tell me the whole story on tape?
      korean: 그 얘기 전부 녹음하면서 들려주실 수 있을까요?

- id: d-7322
  level: B2
  topic: Culture
  title: The professor's guilty pleasure
  voices: { Student: female, Professor: male }
  sentences:
    - id: s-7322-00
      speaker: Student
      english: I never would have guessed that a poetry professor watched dating shows.
      korean: 시를 가르치는 교수님이 연애 예능을 보실 줄은 상상도 못 했어요.
    - id: s-7322-01
      speaker: Student
      english: Is it a guilty pleasure, or are you going to claim it's research?
      korean: 몰래 즐기시는 취미예요, 아니면 연구라고 하실 건가요?
      notes:
        - phrase: a guilty pleasure
          meaning: 민망하지만 즐기는 것
          explanation: 수준이 낮거나 몸에 나쁜 줄 알면서도 좋아하는 것을 말해요.
    - id: s-7322-02
      speaker: Professor
      english: Neither, since I stopped apologizing for my tastes when I turned fifty.
      korean: 둘 다 아니에요. 쉰이 되면서 내 취향을 변명하는 건 그만뒀거든요.
    - id: s-7322-03
      speaker: Professor
      english: Novels were once looked down on as trash, too, and now we assign them.
      korean: 소설도 한때는 쓰레기라고 무시당했는데 지금은 과제로 내잖아요.

- id: d-7323
  level: B2
  topic: Culture
  title: Nostalgic for a time before I was born
  voices: { Dad: male, Juniper: female }
  sentences:
    - id: s-7323-00
      speaker: Dad
      english: Why would you pay a fortune for a film camera that I couldn't wait to get rid of?
      korean: 난 못 버려서 안달이던 필름 카메라를 넌 왜 큰돈 주고 사니?
    - id: s-7323-01
      speaker: Juniper
      english: When you only have thirty-six shots, you make every one of them count.
      korean: 서른여섯 장밖에 없으면 한 장 한 장을 소중히 찍게 되거든요.
    - id: s-7323-02
      speaker: Dad
      english: I think you're seeing the nineties through rose-colored glasses.
      korean: 넌 90년대를 너무 장밋빛으로 보는 것 같구나.
      notes:
        - phrase: through rose-colored glasses
          meaning: 좋게만
          explanation: 편견을 뜻하는 우리말 '색안경'과 달리 실제보다 아름답게 본다는 뜻이에요.
    - id: s-7323-03
      speaker: Juniper
      english: Possibly, but I envy you for having had an evening nobody could interrupt.
      korean: 그럴지도요. 그래도 아무도 방해할 수 없는 저녁을 누려 본 아빠가 부러워요.

- id: d-7324
  level: B2
  topic: Culture
  title: Hiding a hometown accent
  voices: { Rhett: male, Jiyoung: female }
  sentences:
    - id: s-7324-00
      speaker: Rhett
      english: You sounded like a completely different person on the phone with your mother.
      korean: 어머니랑 통화할 땐 완전히 다른 사람 같더라.
    - id: s-7324-01
      speaker: Jiyoung
      english: That's my Busan accent, which I trained myself out of when I moved to Seoul.
      korean: 부산 억양이야. 서울 올라오면서 연습해서 고쳤지.
    - id: s-7324-02
      speaker: Jiyoung
      english: People kept calling it cute, and I wanted to be taken seriously.
      korean: 다들 귀엽다고만 하는데 난 내 말을 진지하게 들어 줬으면 했거든.
      notes:
        - phrase: taken seriously
          meaning: 진지하게 받아들여지는
          explanation: 능력이나 의견을 제대로 인정받는다는 뜻이에요.
    - id: s-7324-03
      speaker: Rhett
      english: I can relate, because I toned down my Alabama accent in my first week of college.
      korean: 공감돼. 나도 대학 첫 주에 앨라배마 억양을 죽였거든.
      notes:
        - phrase: I can relate
          meaning: 공감이 된다
          explanation: 비슷한 경험이 있어서 그 마음을 안다는 뜻이에요.
    - id: s-7324-04
      speaker: Rhett
      english: I could see people lowering their estimate of my intelligence as I spoke.
      korean: 내가 말하는 동안 사람들이 내 지능을 낮춰 보는 게 보이더라.
    - id: s-7324-05
      speaker: Jiyoung
      english: Do you ever feel as though you sold out by getting rid of it?
      korean: 그걸 버려서 자신을 배신한 것 같은 기분이 들 때는 없어?
    - id: s-7324-06
      speaker: Rhett
      english: Only when I go home and my brothers accuse me of putting on airs.
      korean: 고향에 갔을 때 형들이 잘난 척한다고 뭐라 할 때만.
      notes:
        - phrase: putting on airs
          meaning: 고상한 척하는
          explanation: 실제보다 지위가 높은 듯 구는 것으로, airs는 복수형이에요.
    - id: s-7324-07
      speaker: Jiyoung
      english: We have a new hire from Busan, and I've caught her doing the same thing.
      korean: 우리 회사에 부산 출신 신입이 있는데, 똑같이 하고 있더라.
    - id: s-7324-08
      speaker: Jiyoung
      english: I think I'll let mine slip in tomorrow's meeting, so she knows it's allowed.
      korean: 내일 회의에서 내 억양을 슬쩍 내 볼까 해. 그래도 된다는 걸 알게.

- id: d-7325
  level: B2
  topic: Culture
  title: Just take the compliment
  voices: { Lydia: female, Namho: male }
  sentences:
    - id: s-7325-00
      speaker: Lydia
      english: I told your mother her calligraphy was stunning, and she insisted it was worthless.
      korean: 너희 어머니께 서예가 정말 훌륭하다고 했더니 한사코 보잘것없다고 하시더라.
    - id: s-7325-01
      speaker: Lydia
      english: I was worried I might have touched a nerve, so I dropped the subject.
      korean: 아픈 데를 건드렸나 걱정돼서 그 얘긴 그만뒀어.
      notes:
        - phrase: touched a nerve
          meaning: 민감한 데를 건드렸다
          explanation: 모르고 한 말이 상대를 불편하게 했을 때 써요.
    - id: s-7325-02
      speaker: Namho
      english: She was thrilled, but agreeing with you would have seemed conceited.
      korean: 엄청 기뻐하셨어. 근데 맞장구치면 잘난 척으로 보였을 테니까.
    - id: s-7325-03
      speaker: Namho
      english: You were supposed to contradict her and praise it even more.
      korean: 넌 아니라고 하면서 더 칭찬했어야 하는 거야.
    - id: s-7325-04
      speaker: Lydia
      english: Where I grew up, that would be called fishing for compliments.
      korean: 내가 자란 데선 그런 걸 칭찬을 유도한다고 해.
      notes:
        - phrase: fishing for compliments
          meaning: 칭찬을 유도하는
          explanation: 일부러 자신을 낮춰서 칭찬을 낚으려 한다는 뜻이에요.
    - id: s-7325-05
      speaker: Namho
      english: And when Americans just say thank you, it sounds to her like they agree.
      korean: 반대로 미국 사람들이 그냥 고맙다고 하면 어머니한텐 인정하는 걸로 들려.
    - id: s-7325-06
      speaker: Lydia
      english: We're not really any less modest, we just give the credit to our team.
      korean: 우리도 덜 겸손한 건 아니야. 공을 팀한테 돌릴 뿐이지.
    - id: s-7325-07
      speaker: Namho
      english: Either way, she's under the impression that you changed your mind about it.
      korean: 어쨌든 어머니는 네가 생각을 바꾼 줄 알고 계셔.
      notes:
        - phrase: under the impression
          meaning: ~라고 알고 있는
          explanation: 그 믿음이 사실과 다를 때 특히 자주 써요.
    - id: s-7325-08
      speaker: Lydia
      english: Then I'm going back in there to ask if she'd write something for my wall.
      korean: 그럼 다시 들어가서 우리 집 벽에 걸 글씨를 써 주실 수 있는지 여쭤볼래.

- id: d-7326
  level: B2
  topic: Culture
  title: Who needs critics anymore?
  voices: { Wendell: male, Critic: female }
  sentences:
    - id: s-7326-00
      speaker: Wendell
      english: No offense, but why read a review when I can see ten thousand ratings?
      spoken: No offense, but why reed a review when I can see ten thousand ratings?
      korean: 기분 나쁘게 듣진 마세요. 평점 만 개를 볼 수 있는데 평론을 왜 읽어요?
      notes:
        - phrase: No offense
          meaning: 기분 나쁘게 듣지 마세요
          explanation: 무례할 수 있는 말 앞에 붙여요. 괜찮다는 대답은 None taken이에요.
    - id: s-7326-01
      speaker: Critic
      english: None taken, but an average only tells you what offended the fewest people.
      korean: 괜찮아요. 하지만 평균은 싫어한 사람이 가장 적은 게 뭔지만 알려 줘요.
    - id: s-7326-02
      speaker: Critic
      english: Anything really daring tends to get five stars from half the audience and one from the rest.
      korean: 정말 과감한 작품은 관객 절반한테 별 다섯, 나머지한테 하나를 받기 쉽죠.
    - id: s-7326-03
      speaker: Wendell
      english: Still, you critics do seem out of touch with what ordinary people enjoy.
      korean: 그래도 평론가들은 보통 사람들이 즐기는 것과 동떨어져 보여요.
      notes:
        - phrase: out of touch
          meaning: 현실 감각이 없는
          explanation: 대중의 생각을 모르는 정치인이나 전문가를 비판할 때 자주 써요.
    - id: s-7326-04
      speaker: Critic
      english: That's partly true, since seeing three hundred films a year makes you crave surprise.
      korean: 어느 정도는 맞아요. 1년에 300편을 보면 새로운 것에 목마르게 되거든요.
    - id: s-7326-05
      speaker: Wendell
      english: Whereas I see five, and I just want them to be worth paying a babysitter.
      korean: 반면에 저는 다섯 편 보고, 애 맡기는 돈이 아깝지만 않으면 돼요.
    - id: s-7326-06
      speaker: Critic
      english: Then ignore my stars, and read me afterward when you can't stop thinking about one.
      spoken: Then ignore my stars, and reed me afterward when you can't stop thinking about one.
      korean: 그럼 제 별점은 무시하시고, 자꾸 생각나는 영화가 생기면 그때 제 글을 읽으세요.
    - id: s-7326-07
      speaker: Wendell
      english: As it happens, there's an ending I've been puzzling over since March.
      korean: 마침 3월부터 계속 곱씹고 있는 결말이 하나 있어요.
      notes:
        - phrase: As it happens
          meaning: 마침, 공교롭게도
          explanation: 상대의 말과 우연히 맞아떨어지는 사실을 꺼낼 때 써요.
    - id: s-7326-08
      speaker: Critic
      english: Pull up a chair and tell me what you made of it first.
      korean: 의자 가져와 앉으세요. 어떻게 보셨는지부터 들려주세요.

- id: d-7327
  level: B2
  topic: Culture
  title: Four letters instead of a blood type
  voices: { Gemma: female, Taeyang: male }
  sentences:
    - id: s-7327-00
      speaker: Gemma
      english: Three people in Seoul have asked for my personality type before asking my job.
      korean: 서울에서 세 명이나 직업보다 성격 유형을 먼저 물어봤어.
    - id: s-7327-01
      speaker: Taeyang
      english: It used to be blood types, and it's really just a way to break the ice.
      spoken: It yoost to be blood types, and it's really just a way to break the ice.
      korean: 예전엔 혈액형이었어. 사실 그냥 어색함을 깨는 방법이야.
    - id: s-7327-02
      speaker: Gemma
      english: Doesn't it bother you to be pigeonholed on the basis of an online quiz?
      korean: 인터넷 테스트 하나로 틀에 끼워 맞춰지는 게 싫지 않아?
      notes:
        - phrase: pigeonholed
          meaning: 한 유형으로 분류된
          explanation: 서류 칸에 넣듯 사람을 단순하게 규정한다는 부정적인 말이에요.
    - id: s-7327-03
      speaker: Taeyang
      english: A little, but it's given me an acceptable way to say I'd rather stay home.
      korean: 조금은. 그래도 덕분에 집에 있고 싶다는 말을 무난하게 할 수 있게 됐어.

- id: d-7328
  level: B2
  topic: Culture
  title: Stop thanking your friends
  voices: { Kavya: female, Elliot: male }
  sentences:
    - id: s-7328-00
      speaker: Kavya
      english: You've thanked me six times since breakfast, and it's starting to hurt my feelings.
      korean: 아침부터 고맙다는 말을 여섯 번 했어. 슬슬 서운해지려고 해.
    - id: s-7328-01
      speaker: Elliot
      english: I'm lost, because I was only trying to show that I appreciate your putting me up.
      korean: 무슨 말인지 모르겠어. 재워 줘서 고맙다는 걸 표현하려던 것뿐인데.
      notes:
        - phrase: putting me up
          meaning: 나를 재워 주는
          explanation: 집에 묵게 해 준다는 뜻이에요. 참는다는 put up with와 구별해요.
    - id: s-7328-02
      speaker: Kavya
      english: In my family in Delhi, you save that for strangers, since it implies a debt.
      korean: 델리의 우리 집에선 그 말은 남한테나 해. 빚을 졌다는 뜻이 되니까.
    - id: s-7328-03
      speaker: Kavya
      english: Between close friends, it goes without saying that we'd do these things.
      korean: 친한 친구 사이엔 이런 건 말할 필요도 없이 해 주는 거야.
      notes:
        - phrase: it goes without saying
          meaning: 말할 필요도 없다
          explanation: 너무 당연한 일을 가리키고, 내용은 that 뒤에 붙여요.
    - id: s-7328-04
      speaker: Elliot
      english: It'll take some getting used to, but go ahead and pour me more tea.
      spoken: It'll take some getting yoost to, but go ahead and pour me more tea.
      korean: 익숙해지려면 좀 걸리겠지만, 그럼 차나 더 따라 줘.

- id: d-7329
  level: B2
  topic: Culture
  title: Afraid of poetry
  voices: { Poet: female, Anselm: male }
  sentences:
    - id: s-7329-00
      speaker: Anselm
      english: I've always felt that poetry goes over my head, as though there's a code I've missed.
      korean: 시는 늘 저한테 너무 어렵게 느껴졌어요. 저만 모르는 암호라도 있는 것처럼요.
      notes:
        - phrase: goes over my head
          meaning: 너무 어려워 이해가 안 되다
          explanation: 말이 머리 위로 지나가 버린다는 표현으로, 농담에도 써요.
    - id: s-7329-01
      speaker: Poet
      english: That's because school taught you to interrogate a poem until it confessed.
      korean: 학교에서 시가 자백할 때까지 심문하라고 가르쳐서 그래요.
    - id: s-7329-02
      speaker: Poet
      english: You don't demand to know what a song means before you let yourself enjoy it.
      korean: 노래는 뜻부터 따지고 나서 즐기지 않잖아요.
    - id: s-7329-03
      speaker: Anselm
      english: Then read that last one again, and this time I'll simply listen.
      spoken: Then reed that last one again, and this time I'll simply listen.
      korean: 그럼 마지막 시를 다시 읽어 주세요. 이번엔 그냥 들어 볼게요.

- id: d-7330
  level: B2
  topic: Culture
  title: Dutch honesty, American praise
  voices: { Femke: female, Russell: male }
  sentences:
    - id: s-7330-00
      speaker: Russell
      english: When you called my short story boring, I'll admit I was taken aback.
      korean: 내 단편이 지루하다고 했을 때 솔직히 당황했어.
      notes:
        - phrase: taken aback
          meaning: 뜻밖이라 당황한
          explanation: 예상 못 한 말에 순간 할 말을 잃은 상태예요. 창피하다는 embarrassed와 달라요.
    - id: s-7330-01
      speaker: Femke
      english: You asked for my honest opinion, and in the Netherlands we take that literally.
      korean: 솔직한 의견을 달라고 했잖아. 네덜란드에선 그 말을 그대로 받아들여.
    - id: s-7330-02
      speaker: Russell
      english: An American would have started by finding something nice to say about it.
      korean: 미국 사람이라면 좋은 점을 찾아 말하는 걸로 시작했을 거야.
    - id: s-7330-03
      speaker: Femke
      english: To me, sugarcoating things suggests that you think I can't handle the truth.
      korean: 나한테는 듣기 좋게 포장하는 게 내가 진실을 감당 못 한다고 여기는 걸로 들려.
      notes:
        - phrase: sugarcoating
          meaning: 듣기 좋게 포장하는 것
          explanation: 쓴 약에 설탕 옷을 입히는 데서 온 말이에요.
    - id: s-7330-04
      speaker: Femke
      english: I spent my first year here believing that all my ideas were really interesting.
      korean: 여기 온 첫해엔 내 아이디어가 전부 정말 흥미로운 줄 알고 지냈어.
    - id: s-7330-05
      speaker: Russell
      english: We aren't lying, exactly, because we all know how to read between the lines.
      korean: 딱히 거짓말은 아니야. 우린 다들 행간을 읽을 줄 아니까.
      notes:
        - phrase: read between the lines
          meaning: 속뜻을 읽다
          explanation: 글뿐 아니라 돌려서 한 말의 진짜 뜻을 알아챌 때도 써요.
    - id: s-7330-06
      speaker: Femke
      english: That's fine for locals, but it leaves the rest of us completely in the dark.
      korean: 현지인들한테는 괜찮겠지만 나머지 우리는 전혀 감을 못 잡게 돼.
    - id: s-7330-07
      speaker: Russell
      english: Then I'll be blunter with you, if you'll tell me what worked as well as what didn't.
      korean: 그럼 네가 별로인 점과 함께 좋았던 점도 말해 주면, 나도 너한테 더 직설적으로 말할게.
    - id: s-7330-08
      speaker: Femke
      english: Agreed. The last two pages were excellent, and that's where it should begin.
      korean: 좋아. 마지막 두 쪽은 훌륭했고, 이야기는 거기서 시작해야 해.

- id: d-7331
  level: B2
  topic: Culture
  title: Who is the ceremony for?
  voices: { Guide: male, Noelle: female }
  sentences:
    - id: s-7331-00
      speaker: Noelle
      english: I loved the harvest dance, but I couldn't help wondering if it was staged for us.
      korean: 추수 춤은 정말 좋았는데, 우리 보라고 연출한 건 아닌지 자꾸 궁금해졌어요.
      notes:
        - phrase: couldn't help wondering
          meaning: 자꾸 궁금해졌다
          explanation: 실례일 수 있는 의문을 나도 모르게 든 생각처럼 조심스럽게 꺼내요.
    - id: s-7331-01
      speaker: Guide
      english: We perform it twice a day, all year round, so you can draw your own conclusions.
      korean: 1년 내내 하루 두 번 공연하니까 결론은 직접 내리시면 돼요.
    - id: s-7331-02
      speaker: Noelle
      english: Doesn't it cheapen something sacred when you turn it into entertainment?
      korean: 신성한 것을 오락거리로 만들면 가치가 떨어지지 않나요?
    - id: s-7331-03
      speaker: Guide
      english: If it weren't for the ticket money, those young dancers would have left for the city.
      korean: 입장료 수입이 없었다면 저 젊은 무용수들은 도시로 떠났을 거예요.
      notes:
        - phrase: If it weren't for
          meaning: ~이 없다면
          explanation: 지금 있는 것이 없다고 가정해서 그 덕을 강조해요.
    - id: s-7331-04
      speaker: Guide
      english: Besides, the real ceremony lasts all night, and it's off limits to outsiders.
      korean: 게다가 진짜 의식은 밤새 이어지고 외부인은 들어올 수 없어요.
      notes:
        - phrase: off limits
          meaning: 출입 금지인
          explanation: 장소뿐 아니라 꺼내면 안 되는 화제에도 써요.
    - id: s-7331-05
      speaker: Noelle
      english: Is there any chance you'd make an exception if I left my camera behind?
      korean: 카메라를 두고 가면 혹시 예외로 해 주실 수 있을까요?
    - id: s-7331-06
      speaker: Guide
      english: I'm afraid not, because we need to keep one thing that isn't for sale.
      korean: 죄송하지만 안 돼요. 팔지 않는 것도 하나는 남겨 둬야 하니까요.
    - id: s-7331-07
      speaker: Noelle
      english: I respect that, and I'm glad to know it exists.
      korean: 그 뜻 존중해요. 그런 게 있다는 걸 알게 돼서 기쁘고요.
