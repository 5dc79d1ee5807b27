- id: d-5300
  level: B2
  topic: Hobbies
  title: My leather wallets aren't for sale
  voices: { Garrett: male, Soyeon: female }
  sentences:
    - id: s-5300-00
      speaker: Garrett
      english: This wallet is better made than anything I've seen in a store.
      korean: 이 지갑, 내가 가게에서 본 어떤 것보다 잘 만들었다.
    - id: s-5300-01
      speaker: Garrett
      english: Have you ever considered turning your leatherwork into a side hustle?
      korean: 가죽 공예를 부업으로 해 볼 생각은 안 해 봤어?
      notes:
        - phrase: side hustle
          meaning: 부업
          explanation: 본업 외에 스스로 벌이는 돈벌이를 가리키는 구어예요.
    - id: s-5300-02
      speaker: Soyeon
      english: People keep telling me that, and I know it's meant as a compliment.
      korean: 다들 자꾸 그 얘기를 해. 칭찬으로 하는 말인 건 알아.
    - id: s-5300-03
      speaker: Soyeon
      english: But I've been down that road before, back when I used to bake.
      spoken: But I've been down that road before, back when I yoost to bake.
      korean: 근데 예전에 베이킹할 때 이미 겪어 본 일이야.
      notes:
        - phrase: been down that road
          meaning: 그런 일은 겪어 봤다
          explanation: 해 봐서 결과를 아니까 되풀이하고 싶지 않다는 느낌이 담겨요.
    - id: s-5300-04
      speaker: Garrett
      english: I'd forgotten about the cakes. Weren't they selling really well at one point?
      korean: 케이크는 잊고 있었네. 한때 엄청 잘 팔리지 않았어?
    - id: s-5300-05
      speaker: Soyeon
      english: So well that I spent every weekend making the same unicorn for strangers.
      korean: 너무 잘 팔려서 주말마다 모르는 사람들 줄 똑같은 유니콘만 만들었지.
    - id: s-5300-06
      speaker: Soyeon
      english: Within a year I was burned out, and I haven't touched the oven since.
      korean: 1년도 안 돼서 완전히 지쳤고, 그 뒤로 오븐엔 손도 안 댔어.
      notes:
        - phrase: burned out
          meaning: 완전히 지친
          explanation: 상태를 말할 때는 burned out, 명사로는 burnout을 써요.
    - id: s-5300-07
      speaker: Garrett
      english: Couldn't you have avoided that by charging more and taking fewer orders?
      korean: 값을 올리고 주문을 덜 받았으면 피할 수 있지 않았을까?
    - id: s-5300-08
      speaker: Soyeon
      english: Maybe, but the moment someone pays, I'm no longer free to mess up.
      korean: 그럴지도. 하지만 누가 돈을 내는 순간 망칠 자유가 없어지잖아.
      notes:
        - phrase: the moment
          meaning: ~하는 순간
          explanation: 접속사처럼 뒤에 문장을 바로 이어요. as soon as와 비슷해요.
    - id: s-5300-09
      speaker: Garrett
      english: I can't help feeling that you're leaving money on the table, though.
      korean: 그래도 벌 수 있는 돈을 놓치고 있다는 생각이 자꾸 들어.
      notes:
        - phrase: leaving money on the table
          meaning: 벌 수 있는 돈을 놓치는
          explanation: 챙길 수 있던 이익을 두고 간다는 뜻으로, 협상 얘기에도 자주 나와요.
    - id: s-5300-10
      speaker: Soyeon
      english: You play golf every Saturday, and nobody asks when you're turning pro.
      korean: 넌 토요일마다 골프 치는데 언제 프로 되냐고 묻는 사람은 없잖아.
    - id: s-5300-11
      speaker: Garrett
      english: In fairness, that's because they've seen me play.
      korean: 솔직히 그건 다들 내가 치는 걸 봐서 그래.
    - id: s-5300-12
      speaker: Soyeon
      english: My point is that time isn't wasted just because it doesn't earn anything.
      korean: 내 말은, 돈이 안 된다고 해서 시간을 낭비한 건 아니라는 거야.
    - id: s-5300-13
      speaker: Garrett
      english: I suppose I've gotten into the habit of putting a price on everything.
      korean: 내가 뭐든 값부터 매기는 버릇이 들었나 보다.
    - id: s-5300-14
      speaker: Garrett
      english: Does that mean I'm not allowed to order one for my father?
      korean: 그럼 우리 아버지 드릴 걸 하나 주문하는 것도 안 된다는 거야?
    - id: s-5300-15
      speaker: Soyeon
      english: You can't order one, but I'd be glad to show you how to make it.
      korean: 주문은 안 되지만 만드는 법은 기꺼이 가르쳐 줄게.
    - id: s-5300-16
      speaker: Garrett
      english: I'll take you up on that. His birthday isn't until November.
      korean: 그럼 사양 않고 배울게. 생신이 11월이라 아직 시간 있어.
      notes:
        - phrase: take you up on that
          meaning: 그 제안을 받아들이다
          explanation: 상대가 베푼 호의나 초대에 정말로 응하겠다고 할 때 써요.

- id: d-5301
  level: B2
  topic: Hobbies
  title: An honest opinion of my novel
  voices: { Ellis: male, Priscilla: female }
  sentences:
    - id: s-5301-00
      speaker: Ellis
      english: You've had my manuscript for a month, so please don't sugarcoat it.
      korean: 내 원고 가져간 지 한 달 됐으니까 듣기 좋게 포장하지 말고 말해 줘.
      notes:
        - phrase: sugarcoat
          meaning: 듣기 좋게 포장하다
          explanation: 쓴 약에 설탕을 입히듯 나쁜 말을 부드럽게 꾸민다는 뜻이에요.
    - id: s-5301-01
      speaker: Priscilla
      english: Are you sure? People usually say that right before they stop speaking to me.
      korean: 정말? 보통 그렇게 말한 사람들이 곧 나랑 말도 안 하던데.
    - id: s-5301-02
      speaker: Ellis
      english: I've spent four years of evenings on it, and I need to know.
      korean: 4년 동안 저녁 시간을 바친 거라 꼭 알아야겠어.
    - id: s-5301-03
      speaker: Priscilla
      english: All right, the writing is lovely, but the first hundred pages really drag.
      korean: 좋아. 문장은 아름다운데 처음 100쪽이 정말 늘어져.
      notes:
        - phrase: drag
          meaning: 늘어지다
          explanation: 책이나 영화, 회의가 지루하게 질질 끌릴 때 써요.
    - id: s-5301-04
      speaker: Ellis
      english: But readers need all that history to understand why the kingdom is at war.
      korean: 하지만 왕국이 왜 전쟁 중인지 알려면 독자한테 그 역사가 다 필요해.
    - id: s-5301-05
      speaker: Priscilla
      english: I suspect you needed to write it more than we need to read it.
      korean: 우리가 읽어야 해서라기보다 네가 써 봐야 했던 부분 같아.
    - id: s-5301-06
      speaker: Ellis
      english: That hurts, probably because I've been suspecting the same thing myself.
      korean: 아프네. 아마 나도 같은 의심을 해 왔기 때문이겠지.
    - id: s-5301-07
      speaker: Priscilla
      english: Your hero also comes across as a bit too perfect to care about.
      korean: 주인공도 정을 붙이기엔 좀 너무 완벽하다는 인상을 줘.
      notes:
        - phrase: comes across as
          meaning: ~라는 인상을 주다
          explanation: 의도와 상관없이 남에게 어떻게 비치는지를 말해요.
    - id: s-5301-08
      speaker: Ellis
      english: Is there anything worth saving, or should I just scrap the whole thing?
      korean: 건질 만한 게 있긴 해, 아니면 그냥 다 엎어야 해?
      notes:
        - phrase: scrap
          meaning: 폐기하다, 엎다
          explanation: 고철로 버린다는 뜻에서 나와 계획이나 초안을 접을 때 써요.
    - id: s-5301-09
      speaker: Priscilla
      english: Don't you dare. Once the cook showed up, I was completely hooked.
      korean: 절대 그러지 마. 요리사가 나오고부터는 완전히 빠져들었어.
      notes:
        - phrase: hooked
          meaning: 푹 빠진
          explanation: 낚싯바늘에 걸린 듯 헤어나지 못한다는 뜻이에요.
    - id: s-5301-10
      speaker: Priscilla
      english: I missed my subway stop because I had to know whether she'd get caught.
      korean: 그 사람이 잡히는지 너무 궁금해서 지하철역도 지나쳤다니까.
    - id: s-5301-11
      speaker: Ellis
      english: The cook? She was an afterthought, and I wrote her chapters in a week.
      korean: 요리사? 나중에 끼워 넣은 인물이고 그 부분은 일주일 만에 썼는데.
      notes:
        - phrase: an afterthought
          meaning: 뒤늦게 덧붙인 것
          explanation: 처음 계획에 없었고 크게 공들이지 않았다는 느낌이에요.
    - id: s-5301-12
      speaker: Priscilla
      english: It shows, in a good way, because you weren't trying to impress anyone.
      korean: 좋은 쪽으로 티가 나. 누구한테 잘 보이려고 하지 않았으니까.
    - id: s-5301-13
      speaker: Ellis
      english: If I told it from her point of view, I'd have to rewrite nearly everything.
      korean: 그 인물 시점으로 풀려면 거의 다 새로 써야 할 텐데.
    - id: s-5301-14
      speaker: Priscilla
      english: You don't have a deadline, so try one chapter and see how it feels.
      korean: 마감도 없잖아. 한 챕터만 써 보고 느낌이 어떤지 봐.
    - id: s-5301-15
      speaker: Ellis
      english: Let me sleep on it, though I can already hear her opening line.
      korean: 하룻밤 생각해 볼게. 벌써 그 인물의 첫 문장이 들리긴 하지만.
      notes:
        - phrase: sleep on it
          meaning: 하룻밤 두고 생각하다
          explanation: 중요한 결정을 바로 내리지 않고 미룰 때 써요.
    - id: s-5301-16
      speaker: Priscilla
      english: Whenever it's ready, I want to be the first to read it.
      korean: 언제든 다 되면 내가 제일 먼저 읽고 싶어.

- id: d-5302
  level: B2
  topic: Hobbies
  title: A hobby band gets a real offer
  voices: { Jolene: female, Mitch: male, Arturo: male-2 }
  sentences:
    - id: s-5302-00
      speaker: Jolene
      english: A promoter heard our set last night, and he's offering us a six-week tour.
      korean: 공연 기획자가 어젯밤 우리 무대를 듣고 6주 투어를 제안했어.
    - id: s-5302-01
      speaker: Mitch
      english: This is the break we've been waiting for since we were nineteen.
      korean: 우리가 열아홉 살 때부터 기다려 온 기회잖아.
      notes:
        - phrase: the break
          meaning: 결정적인 기회
          explanation: 연예계나 직업에서 운이 트이는 계기를 말해요. big break라고도 해요.
    - id: s-5302-02
      speaker: Arturo
      english: I hate to be a wet blanket, but I haven't been waiting for anything.
      korean: 찬물 끼얹긴 싫은데, 난 아무것도 기다린 적 없어.
      notes:
        - phrase: a wet blanket
          meaning: 흥을 깨는 사람
          explanation: 젖은 담요로 불을 끄듯 분위기를 가라앉힌다는 뜻이에요.
    - id: s-5302-03
      speaker: Arturo
      english: For me, Thursday nights in this garage have always been the whole point.
      korean: 나한텐 목요일 밤 이 차고에서 노는 게 언제나 전부였어.
    - id: s-5302-04
      speaker: Mitch
      english: You can't honestly tell me you've never wondered how far we could go.
      korean: 우리가 어디까지 갈 수 있을지 한 번도 안 궁금했다고는 못 하겠지.
    - id: s-5302-05
      speaker: Arturo
      english: I've wondered, and then I've gone home to a life I happen to like.
      korean: 궁금하긴 했지. 그러고는 내가 좋아하는 일상으로 돌아갔고.
    - id: s-5302-06
      speaker: Jolene
      english: Would it make a difference if we talked him down to three weeks?
      korean: 그 사람을 설득해서 3주로 줄이면 달라지겠어?
      notes:
        - phrase: talked him down
          meaning: 설득해 낮췄다
          explanation: 가격이나 조건을 흥정해서 줄일 때 써요.
    - id: s-5302-07
      speaker: Arturo
      english: If it went well, there'd be another tour, and we'd be right back here.
      korean: 잘되면 또 투어가 잡힐 거고, 우린 똑같은 얘기를 다시 하겠지.
    - id: s-5302-08
      speaker: Mitch
      english: So we're supposed to pass up our only shot because you're comfortable?
      korean: 그러니까 네가 지금이 편하다고 하나뿐인 기회를 놓치라는 거야?
      notes:
        - phrase: pass up
          meaning: (기회를) 그냥 보내다
          explanation: 실수로 놓치는 miss와 달리 스스로 잡지 않는 거예요.
    - id: s-5302-09
      speaker: Jolene
      english: That's not fair, Mitch. He's never pretended to want anything else.
      korean: 미치, 그건 너무하다. 얘는 다른 걸 원하는 척한 적 없어.
    - id: s-5302-10
      speaker: Arturo
      english: The last thing I want is to hold you two back.
      korean: 너희 둘 발목 잡는 건 나도 제일 하기 싫은 일이야.
      notes:
        - phrase: hold you two back
          meaning: 너희 둘의 발목을 잡다
          explanation: 앞으로 나아가거나 성장하는 것을 막는다는 뜻이에요.
    - id: s-5302-11
      speaker: Arturo
      english: My cousin's a better drummer than I am, and she'd jump at the chance.
      korean: 내 사촌이 나보다 드럼을 잘 치는데, 걔라면 덥석 하겠다고 할 거야.
      notes:
        - phrase: jump at the chance
          meaning: 기회를 덥석 잡다
          explanation: 망설임 없이 기쁘게 받아들인다는 뜻이에요.
    - id: s-5302-12
      speaker: Mitch
      english: I shouldn't have snapped at you. It just wouldn't feel like our band.
      korean: 쏘아붙여서 미안. 그러면 우리 밴드 같지 않을 것 같아서 그래.
    - id: s-5302-13
      speaker: Jolene
      english: What if she filled in for the tour, and Thursdays stayed the same?
      korean: 투어만 사촌이 대신하고 목요일은 그대로 하면 어때?
      notes:
        - phrase: filled in
          meaning: 대신했다
          explanation: 빈자리를 임시로 메운다는 뜻이라 아주 교체하는 replace와 달라요.
    - id: s-5302-14
      speaker: Arturo
      english: I'd like that, and I can teach her the songs over the next month.
      korean: 그러면 좋지. 곡은 앞으로 한 달 동안 내가 가르쳐 줄 수 있어.
    - id: s-5302-15
      speaker: Mitch
      english: As long as you play the last show, when we're back in town.
      korean: 돌아와서 하는 마지막 공연은 네가 친다는 조건이야.
    - id: s-5302-16
      speaker: Jolene
      english: Then it's settled, and I'll call the promoter first thing tomorrow.
      korean: 그럼 결정된 거다. 내일 아침 일찍 기획자한테 전화할게.

- id: d-5303
  level: B2
  topic: Hobbies
  title: Does vinyl really sound better?
  voices: { Noelle: female, Bart: male }
  sentences:
    - id: s-5303-00
      speaker: Noelle
      english: Be honest. Could you actually tell vinyl from streaming with your eyes closed?
      korean: 솔직히 말해 봐. 눈 감고 엘피랑 스트리밍을 정말 구별할 수 있어?
      notes:
        - phrase: vinyl
          meaning: 엘피판
          explanation: "'바이널'로 읽어요. 비닐봉지의 비닐은 영어로 plastic이에요."
    - id: s-5303-01
      speaker: Bart
      english: Apart from the crackle, probably not, though I'd never admit that at the record store.
      korean: 지직거리는 소리 빼면 아마 못 할걸. 음반 가게에선 절대 인정 안 하겠지만.
    - id: s-5303-02
      speaker: Noelle
      english: Then aren't you essentially paying thirty dollars an album for the inconvenience?
      korean: 그럼 사실상 불편하려고 앨범당 30달러를 내는 거 아니야?
    - id: s-5303-03
      speaker: Bart
      english: Strange as it sounds, the inconvenience is precisely what appeals to me.
      korean: 이상하게 들리겠지만 바로 그 불편함에 끌리는 거야.
      notes:
        - phrase: Strange as it sounds
          meaning: 이상하게 들리겠지만
          explanation: 형용사를 as 앞으로 빼면 '비록 ~하지만'이라는 뜻이 돼요.
    - id: s-5303-04
      speaker: Bart
      english: When skipping a track means getting up, you give every song a fair hearing.
      korean: 곡을 넘기려면 일어나야 하니까 모든 곡을 제대로 들어 주게 되거든.
    - id: s-5303-05
      speaker: Noelle
      english: I have to admit I can't remember the last time I finished an album.
      korean: 나도 앨범 하나를 끝까지 들은 게 언제인지 기억이 안 나긴 해.
    - id: s-5303-06
      speaker: Noelle
      english: Music has become something I have on in the background while I answer emails.
      korean: 음악이 메일 답장하는 동안 그냥 틀어 두는 게 돼 버렸어.
      notes:
        - phrase: have on
          meaning: 틀어 두다
          explanation: 텔레비전이나 음악을 켜 둔 상태를 말해요.
    - id: s-5303-07
      speaker: Bart
      english: Pick anything off that shelf, and let's just sit through one side.
      korean: 저 선반에서 아무거나 골라. 한 면만 가만히 앉아서 들어 보자.

- id: d-5304
  level: B2
  topic: Hobbies
  title: Turning back below the summit
  voices: { Ines: female, Caleb: male, Sunwoo: male-2 }
  sentences:
    - id: s-5304-00
      speaker: Ines
      english: I don't like the look of those clouds, and we're an hour behind schedule.
      korean: 저 구름이 심상치 않아. 일정도 한 시간 늦어졌고.
      notes:
        - phrase: don't like the look of
          meaning: ~이 심상치 않다
          explanation: 생김새가 싫다는 게 아니라 불길한 낌새가 보인다는 뜻이에요.
    - id: s-5304-01
      speaker: Caleb
      english: The summit's right there, and we could be up and down in ninety minutes.
      korean: 정상이 바로 저긴데. 90분이면 올라갔다 내려올 수 있어.
    - id: s-5304-02
      speaker: Sunwoo
      english: We agreed last night that we'd turn around at one, no matter what.
      korean: 어젯밤에 무슨 일이 있어도 한 시엔 돌아서기로 했잖아.
    - id: s-5304-03
      speaker: Caleb
      english: I didn't train for eight months just to throw in the towel here.
      korean: 여기서 포기하려고 여덟 달을 훈련한 게 아니야.
      notes:
        - phrase: throw in the towel
          meaning: 포기하다
          explanation: 권투에서 수건을 던져 기권하는 데서 나왔어요.
    - id: s-5304-04
      speaker: Ines
      english: That's exactly the kind of thinking that gets people struck by lightning.
      korean: 바로 그런 생각 때문에 사람들이 벼락을 맞는 거야.
    - id: s-5304-05
      speaker: Caleb
      english: And if it blows over, we'll have given up for nothing.
      korean: 그러다 그냥 지나가면 괜히 포기한 게 되잖아.
      notes:
        - phrase: blows over
          meaning: 별일 없이 지나가다
          explanation: 폭풍뿐 아니라 소동이나 갈등이 가라앉을 때도 써요.
    - id: s-5304-06
      speaker: Sunwoo
      english: I'd rather err on the side of caution and be annoyed at dinner.
      korean: 난 지나치게 조심했다가 저녁 먹으면서 아쉬워하는 쪽이 나아.
      notes:
        - phrase: err on the side of
          meaning: 차라리 ~ 쪽으로 치우치다
          explanation: 틀리더라도 덜 위험한 쪽을 고른다는 뜻으로, caution과 자주 써요.
    - id: s-5304-07
      speaker: Ines
      english: We're not splitting up, Caleb, so I need you to come down with us.
      korean: 케일럽, 우린 흩어지지 않을 거야. 그러니까 같이 내려가 줘.
    - id: s-5304-08
      speaker: Caleb
      english: I'm not happy about it, but I did agree. Lead the way.
      spoken: I'm not happy about it, but I did agree. Leed the way.
      korean: 내키진 않지만 나도 동의했으니까. 앞장서.

- id: d-5305
  level: B2
  topic: Hobbies
  title: How much editing is too much?
  voices: { Judge: female, Orson: male }
  sentences:
    - id: s-5305-00
      speaker: Judge
      english: It's a stunning entry, but I have to ask whether that sky is original.
      korean: 훌륭한 출품작인데, 저 하늘이 원본인지 여쭤봐야겠네요.
    - id: s-5305-01
      speaker: Orson
      english: I took it from the same spot, just on a different evening.
      korean: 같은 자리에서 제가 찍은 거예요. 날짜만 다른 저녁에요.
    - id: s-5305-02
      speaker: Judge
      english: Then I'm afraid it shows a moment that never actually existed.
      korean: 그렇다면 유감이지만 실제로는 없었던 순간을 보여 주는 거네요.
    - id: s-5305-03
      speaker: Orson
      english: Everyone in this club touches up their photos, so where do you draw the line?
      korean: 이 동호회 사람들 다 사진을 보정하는데, 선은 어디에 긋는 건가요?
      notes:
        - phrase: draw the line
          meaning: 선을 긋다
          explanation: 어디까지 허용할지 한계를 정한다는 뜻이에요.
    - id: s-5305-04
      speaker: Judge
      english: It's a gray area, but adjusting what's there differs from adding what isn't.
      korean: 애매한 영역이긴 하지만, 있는 걸 조정하는 것과 없는 걸 넣는 건 달라요.
      notes:
        - phrase: a gray area
          meaning: 애매한 영역
          explanation: 흑백으로 가를 수 없어 기준이 불분명한 문제를 말해요.
    - id: s-5305-05
      speaker: Orson
      english: A painter would never be criticized for improving on the weather.
      korean: 화가라면 날씨를 더 멋지게 바꿨다고 비판받진 않을 텐데요.
    - id: s-5305-06
      speaker: Judge
      english: True, but people take a photograph at face value unless they're told otherwise.
      korean: 맞아요. 하지만 따로 말이 없으면 사람들은 사진을 보이는 그대로 믿어요.
      notes:
        - phrase: at face value
          meaning: 보이는 그대로
          explanation: 화폐의 액면가에서 나온 말로, 의심 없이 받아들일 때 써요.
    - id: s-5305-07
      speaker: Orson
      english: Would you consider it if I moved it to the creative category?
      korean: 창작 부문으로 옮기면 심사해 주시겠어요?
    - id: s-5305-08
      speaker: Judge
      english: Gladly, as long as the caption says that it combines two images.
      korean: 기꺼이요. 설명에 두 장을 합성했다고 밝히기만 하면요.

- id: d-5306
  level: B2
  topic: Hobbies
  title: A run that didn't count
  voices: { Tyrell: male, Bea: female }
  sentences:
    - id: s-5306-00
      speaker: Tyrell
      english: My watch died at the start, so the best run of my life doesn't even count.
      korean: 출발하자마자 시계가 꺼져서 내 인생 최고의 달리기가 기록도 안 됐어.
      notes:
        - phrase: died
          meaning: (배터리가) 나갔다
          explanation: 기기가 방전되거나 멈췄을 때 흔히 die를 써요.
    - id: s-5306-01
      speaker: Bea
      english: I'm fairly confident your legs will still give you credit for it tomorrow.
      korean: 그래도 내일 네 다리는 확실히 인정해 줄 거라고 봐.

- id: d-5307
  level: B2
  topic: Hobbies
  title: Stuck at the same level
  voices: { Anika: female, Teacher: male }
  sentences:
    - id: s-5307-00
      speaker: Anika
      english: I practice the cello every day, yet I sound exactly as I did a year ago.
      korean: 첼로를 매일 연습하는데도 소리가 1년 전이랑 똑같아요.
    - id: s-5307-01
      speaker: Teacher
      english: It sounds like you've hit a plateau, which happens to almost everyone around year three.
      korean: 정체기가 온 것 같네요. 3년 차쯤 거의 누구나 겪어요.
      notes:
        - phrase: hit a plateau
          meaning: 정체기에 이르다
          explanation: plateau는 평평한 고원이에요. 실력이나 체중이 제자리일 때 써요.
    - id: s-5307-02
      speaker: Teacher
      english: Walk me through what you actually do when you sit down to practice.
      korean: 연습하려고 앉으면 실제로 뭘 하는지 차근차근 말해 보세요.
      notes:
        - phrase: Walk me through
          meaning: 차근차근 설명해 주세요
          explanation: 과정을 순서대로 듣고 싶을 때 써요.
    - id: s-5307-03
      speaker: Anika
      english: I play the piece from the top, and if I stumble, I start over.
      korean: 곡을 처음부터 켜고, 막히면 다시 처음으로 가요.
      notes:
        - phrase: from the top
          meaning: 처음부터
          explanation: 악보나 대본의 맨 위부터라는 뜻으로, 연습할 때 자주 써요.
    - id: s-5307-04
      speaker: Teacher
      english: So you've played the opening a thousand times and the hard part hardly ever.
      korean: 그러니까 도입부는 천 번 켰고 어려운 부분은 거의 안 켠 거네요.
    - id: s-5307-05
      speaker: Anika
      english: I suppose I've been rehearsing my strengths because it's more enjoyable.
      korean: 그게 더 즐거우니까 잘하는 것만 연습해 왔나 봐요.
    - id: s-5307-06
      speaker: Teacher
      english: Bear in mind that your ear has improved too, so you're a harsher judge now.
      korean: 귀도 좋아져서 이젠 더 엄격하게 듣는다는 점도 잊지 마세요.
    - id: s-5307-07
      speaker: Anika
      english: That's some comfort. What would you have me do differently this week?
      korean: 조금 위로가 되네요. 이번 주엔 뭘 다르게 하면 좋을까요?
    - id: s-5307-08
      speaker: Teacher
      english: Play nothing but these four measures, at half speed, and record yourself on Friday.
      spoken: Play nothing but these four measures, at half speed, and rekord yourself on Friday.
      korean: 이 네 마디만 절반 속도로 켜고, 금요일에 녹음해 보세요.

- id: d-5308
  level: B2
  topic: Hobbies
  title: It's only a friendly league
  voices: { Captain: female, Brody: male }
  sentences:
    - id: s-5308-00
      speaker: Captain
      english: Can I have a word with you before everyone heads off for pizza?
      korean: 다들 피자 먹으러 가기 전에 잠깐 얘기 좀 할까요?
      notes:
        - phrase: have a word with
          meaning: ~와 잠깐 얘기하다
          explanation: 따로 불러 주의를 주거나 껄끄러운 얘기를 할 때 자주 써요.
    - id: s-5308-01
      speaker: Brody
      english: If it's about the referee, I stand by everything I said.
      korean: 심판 얘기라면 제가 한 말은 하나도 취소 안 해요.
      notes:
        - phrase: stand by
          meaning: (한 말을) 고수하다
          explanation: 비판을 받아도 입장을 바꾸지 않는다는 뜻이에요.
    - id: s-5308-02
      speaker: Captain
      english: It's about Nina, who was close to tears after you yelled about her serve.
      spoken: It's about Nina, who was close to tiers after you yelled about her serve.
      korean: 니나 씨 얘기예요. 서브 갖고 소리 지르신 뒤에 울기 직전이었어요.
    - id: s-5308-03
      speaker: Brody
      english: I was only trying to fire her up, since we were two points from winning.
      korean: 2점만 내면 이기는 거라 기운을 북돋우려던 것뿐이에요.
    - id: s-5308-04
      speaker: Captain
      english: This is beginners' volleyball, and the grand prize is a restaurant coupon.
      korean: 이건 초보 배구 리그고, 우승 상품은 식당 쿠폰이에요.
    - id: s-5308-05
      speaker: Brody
      english: I don't see the point of keeping score if we're not going to try.
      korean: 열심히 안 할 거면 점수를 왜 세는지 모르겠어요.
    - id: s-5308-06
      speaker: Captain
      english: She is trying, and she plays worse when you're breathing down her neck.
      korean: 니나 씨도 열심히 해요. 옆에서 그렇게 닦달하면 더 못하고요.
      notes:
        - phrase: breathing down her neck
          meaning: 바짝 붙어 닦달하는
          explanation: 목덜미에 숨이 닿을 만큼 가까이서 감시한다는 그림이에요.
    - id: s-5308-07
      speaker: Brody
      english: I had a coach like that once, and I quit because of him.
      korean: 저도 그런 코치가 있었는데, 그 사람 때문에 그만뒀었죠.
    - id: s-5308-08
      speaker: Brody
      english: Let me catch her in the parking lot and apologize before she leaves.
      korean: 니나 씨 가기 전에 주차장에서 붙잡고 사과할게요.

- id: d-5309
  level: B2
  topic: Hobbies
  title: The prize of my collection
  voices: { Dealer: female, Winston: male }
  sentences:
    - id: s-5309-00
      speaker: Winston
      english: This coin is the pride of my collection, and I'd like to know what it's worth.
      korean: 이 동전이 제 수집품 중 최고 자랑거리인데, 가치가 얼마나 되는지 알고 싶어요.
    - id: s-5309-01
      speaker: Dealer
      english: Do you mind my asking how you came by it?
      korean: 어떻게 손에 넣으셨는지 여쭤봐도 될까요?
      notes:
        - phrase: came by
          meaning: 손에 넣었다
          explanation: 구하기 힘든 것을 얻은 경위를 말할 때 써요. '들르다'라는 뜻도 있어요.
    - id: s-5309-02
      speaker: Winston
      english: I got it online for a fraction of the usual price.
      korean: 인터넷에서 시세의 몇 분의 일 값에 샀어요.
      notes:
        - phrase: a fraction of
          meaning: ~의 극히 일부
          explanation: 원래 값이나 시간에 비해 아주 적다는 걸 강조해요.
    - id: s-5309-03
      speaker: Dealer
      english: I wish I had better news, but I'm fairly certain it's a modern copy.
      korean: 좋은 소식이면 좋겠지만, 요즘 만든 복제품이 거의 확실해요.
    - id: s-5309-04
      speaker: Dealer
      english: It's slightly underweight, and there's a faint seam along the edge.
      korean: 무게가 조금 모자라고 테두리를 따라 희미한 이음매가 있어요.
    - id: s-5309-05
      speaker: Winston
      english: After thirty years of collecting, I really should have known better.
      korean: 30년이나 수집했으면 그 정도는 알았어야 했는데요.
      notes:
        - phrase: should have known better
          meaning: 그러지 말았어야 했다
          explanation: 경험으로 보아 충분히 피할 수 있던 실수를 자책할 때 써요.
    - id: s-5309-06
      speaker: Dealer
      english: Experienced collectors fall for these too, usually when it's the piece they want most.
      korean: 노련한 수집가들도 속아요. 대개 제일 갖고 싶던 물건일 때요.
      notes:
        - phrase: fall for
          meaning: ~에 속아 넘어가다
          explanation: 속임수에 쓰면 속는다는 뜻, 사람에게 쓰면 반한다는 뜻이에요.
    - id: s-5309-07
      speaker: Winston
      english: Could you put that in writing so I can report the seller?
      korean: 판매자를 신고할 수 있게 그 내용을 서면으로 써 주시겠어요?
    - id: s-5309-08
      speaker: Dealer
      english: Certainly, and bring in anything else you bought from him.
      korean: 물론이죠. 그 사람한테 산 다른 물건도 있으면 가져오세요.

- id: d-5310
  level: B2
  topic: Hobbies
  title: Do audiobooks count as reading?
  voices: { Leland: male, Zadie: female }
  sentences:
    - id: s-5310-00
      speaker: Leland
      english: You claim you read sixty books last year, but weren't most of them audiobooks?
      korean: 작년에 예순 권 읽었다고 하는데, 대부분 오디오북 아니었어?
    - id: s-5310-01
      speaker: Zadie
      english: You're splitting hairs, since the same words ended up in my head either way.
      korean: 별걸 다 따진다. 어느 쪽이든 같은 글이 내 머리에 들어왔잖아.
      notes:
        - phrase: splitting hairs
          meaning: 사소한 차이를 따지는
          explanation: 머리카락을 쪼개듯 의미 없는 구분에 매달린다는 핀잔이에요.
    - id: s-5310-02
      speaker: Leland
      english: I just doubt I'd take in as much while I was folding laundry.
      korean: 나라면 빨래 개면서 그만큼 흡수하진 못할 것 같아서.
    - id: s-5310-03
      speaker: Zadie
      english: Then read one that I've listened to, and we'll see who remembers more.
      spoken: Then reed one that I've listened to, and we'll see who remembers more.
      korean: 그럼 내가 들은 책을 하나 읽어 봐. 누가 더 많이 기억하나 보자.

- id: d-5311
  level: B2
  topic: Hobbies
  title: Where the chess game was lost
  voices: { Ilya: male, Maren: female }
  sentences:
    - id: s-5311-00
      speaker: Ilya
      english: I was winning for three hours, and then I threw it away in one move.
      korean: 세 시간 동안 이기고 있다가 한 수에 날려 버렸네요.
    - id: s-5311-01
      speaker: Maren
      english: If you ask me, the game was lost well before that move.
      korean: 제가 보기엔 그 수보다 한참 전에 진 판이에요.
      notes:
        - phrase: If you ask me
          meaning: 내가 보기에는
          explanation: 상대가 묻지 않았어도 내 의견을 꺼낼 때 써요.
    - id: s-5311-02
      speaker: Maren
      english: As soon as you had the upper hand, you stopped making plans.
      korean: 우세를 잡자마자 계획 세우는 걸 멈추셨어요.
      notes:
        - phrase: the upper hand
          meaning: 우세, 주도권
          explanation: 경기나 협상에서 유리한 위치를 말하고 have, gain과 함께 써요.
    - id: s-5311-03
      speaker: Ilya
      english: I figured that if I played it safe, you'd eventually run out of options.
      korean: 안전하게 두면 결국 그쪽이 둘 수가 없어질 거라고 생각했어요.
      notes:
        - phrase: played it safe
          meaning: 안전하게 갔다
          explanation: 위험을 피해 무난한 쪽을 택한다는 뜻으로, it은 특별히 가리키는 게 없어요.
    - id: s-5311-04
      speaker: Maren
      english: Had you pushed that pawn, I would have resigned on the spot.
      korean: 그 폰을 밀었다면 저는 그 자리에서 기권했을 거예요.
      notes:
        - phrase: Had you pushed
          meaning: 밀었더라면
          explanation: If you had pushed에서 if를 빼고 어순을 바꾼 형태예요.
    - id: s-5311-05
      speaker: Ilya
      english: I considered it, but I assumed you must have seen something I hadn't.
      korean: 생각은 했는데, 제가 못 본 걸 보셨을 거라고 짐작했어요.
    - id: s-5311-06
      speaker: Maren
      english: So you were playing against my reputation rather than the position.
      korean: 그러니까 판이 아니라 제 명성을 상대로 두신 거네요.
    - id: s-5311-07
      speaker: Ilya
      english: Would you mind setting it up again so I can play it out properly?
      korean: 제대로 끝까지 둬 보게 다시 놓아 봐도 될까요?
    - id: s-5311-08
      speaker: Maren
      english: Not at all. They don't lock the building until ten.
      korean: 그럼요. 건물은 열 시나 돼야 잠가요.

- id: d-5312
  level: B2
  topic: Hobbies
  title: Nine years in the garage
  voices: { Loretta: female, Hal: male }
  sentences:
    - id: s-5312-00
      speaker: Loretta
      english: That old convertible has been sitting in pieces in our garage for nine years.
      korean: 저 낡은 오픈카가 분해된 채로 우리 차고에 9년째 있어.
      notes:
        - phrase: convertible
          meaning: 오픈카
          explanation: 지붕을 여닫는 차는 보통 open car가 아니라 convertible이라고 해요.
    - id: s-5312-01
      speaker: Hal
      english: I know it doesn't look like it, but I'm finally in the home stretch.
      korean: 그렇게 안 보이는 건 아는데 드디어 막바지야.
      notes:
        - phrase: the home stretch
          meaning: 막바지
          explanation: 경마의 마지막 직선 구간에서 나온 말이에요.
    - id: s-5312-02
      speaker: Loretta
      english: You had the engine running in May, and then you took it apart again.
      korean: 5월에 엔진을 돌아가게 해 놓고는 다시 뜯었잖아.
    - id: s-5312-03
      speaker: Hal
      english: There was a slight rattle that would have bothered me forever.
      korean: 평생 거슬렸을 덜그럭 소리가 살짝 났거든.
    - id: s-5312-04
      speaker: Loretta
      english: I'm beginning to suspect that you don't actually want to finish it.
      korean: 사실은 완성하고 싶지 않은 게 아닌가 하는 의심이 들기 시작해.
    - id: s-5312-05
      speaker: Hal
      english: There may be something to that, since I can't imagine Sundays without it.
      korean: 일리가 있을지도 몰라. 저게 없는 일요일은 상상이 안 되니까.
      notes:
        - phrase: something to that
          meaning: 그 말에 일리
          explanation: 상대의 지적을 일부 인정할 때 There is나 There may be 뒤에 써요.
    - id: s-5312-06
      speaker: Loretta
      english: You promised me a drive up the coast, and I'd like to go while we can.
      korean: 해안 드라이브 시켜 준다고 약속했잖아. 갈 수 있을 때 가고 싶어.
    - id: s-5312-07
      speaker: Hal
      english: Then book a hotel for September, and I'll learn to live with the rattle.
      korean: 그럼 9월로 호텔 예약해. 덜그럭 소리는 참고 살아 볼게.

- id: d-5313
  level: B2
  topic: Hobbies
  title: Permission to quit a book
  voices: { Fern: female, Osvaldo: male }
  sentences:
    - id: s-5313-00
      speaker: Fern
      english: I've been slogging through this classic since March, and I dread picking it up.
      korean: 3월부터 이 고전을 꾸역꾸역 읽고 있는데 집어 들기가 겁나.
      notes:
        - phrase: slogging through
          meaning: 꾸역꾸역 해 나가는
          explanation: 진창을 걷듯 힘들고 지루한 일을 억지로 이어 갈 때 써요.
    - id: s-5313-01
      speaker: Osvaldo
      english: Life's too short for that, and the author is hardly going to be offended.
      korean: 그러기엔 인생이 너무 짧아. 작가가 서운해할 리도 없고.
    - id: s-5313-02
      speaker: Fern
      english: I know, but giving up feels like admitting that it went over my head.
      korean: 알아. 근데 포기하면 내가 이해 못 했다고 인정하는 것 같아.
      notes:
        - phrase: went over my head
          meaning: 내 이해를 넘어섰다
          explanation: 너무 어려워서 머리 위로 지나가 버렸다는 그림이에요.
    - id: s-5313-03
      speaker: Osvaldo
      english: It may just be the wrong year for it, so shelve it and try again later.
      korean: 그냥 올해가 때가 아닐 수도 있어. 꽂아 뒀다가 나중에 다시 읽어 봐.

- id: d-5314
  level: B2
  topic: Hobbies
  title: Training has taken over
  voices: { Dominic: male, Kendra: female }
  sentences:
    - id: s-5314-00
      speaker: Dominic
      english: I see you've blocked off both days this weekend for triathlon training again.
      korean: 이번 주말도 이틀 다 철인 삼종 훈련으로 잡아 놨더라.
      notes:
        - phrase: blocked off
          meaning: (시간을) 따로 빼 뒀다
          explanation: 달력에서 다른 일정이 못 들어오게 막아 둔다는 뜻이에요.
    - id: s-5314-01
      speaker: Kendra
      english: It's only until the race, and then things will go back to normal.
      korean: 대회 때까지만이야. 그 뒤엔 원래대로 돌아갈 거야.
    - id: s-5314-02
      speaker: Dominic
      english: You said that before the last one, and then you signed up for double the distance.
      korean: 지난 대회 전에도 그래 놓고 두 배 거리를 신청했잖아.
    - id: s-5314-03
      speaker: Kendra
      english: I thought you were proud of me for finding something I'm passionate about.
      korean: 내가 열정을 쏟을 걸 찾아서 자랑스러워하는 줄 알았는데.
    - id: s-5314-04
      speaker: Dominic
      english: I am, but lately I feel like I'm playing second fiddle to a bicycle.
      korean: 자랑스럽지. 근데 요즘은 내가 자전거한테 밀려난 기분이야.
      notes:
        - phrase: playing second fiddle
          meaning: 뒷전으로 밀린
          explanation: 제2바이올린처럼 주역 뒤에 놓인다는 뜻으로, 상대는 to로 붙여요.
    - id: s-5314-05
      speaker: Kendra
      english: I didn't realize it had gotten that bad, probably because I'm asleep by eight.
      korean: 그 정도인 줄 몰랐어. 아마 내가 여덟 시면 자서 그런가 봐.
    - id: s-5314-06
      speaker: Dominic
      english: I'm not asking you to quit, just to meet me halfway.
      korean: 그만두라는 게 아니라 조금만 양보해 달라는 거야.
      notes:
        - phrase: meet me halfway
          meaning: 서로 양보하다
          explanation: 중간 지점에서 만나듯 절충하자는 뜻이에요.
    - id: s-5314-07
      speaker: Kendra
      english: I could move the long ride to Friday and keep Sundays completely free.
      korean: 장거리 라이딩을 금요일로 옮기고 일요일은 완전히 비울 수 있어.
    - id: s-5314-08
      speaker: Kendra
      english: And I won't enter another race without running it by you first.
      korean: 그리고 자기랑 먼저 상의하지 않고는 다른 대회 신청 안 할게.
      notes:
        - phrase: running it by you
          meaning: 너에게 먼저 물어보는 것
          explanation: 결정하기 전에 의견을 들어 본다는 뜻으로, 달리기와는 상관없어요.

- id: d-5315
  level: B2
  topic: Hobbies
  title: A tree I won't see finished
  voices: { Visitor: female, Mr. Yoon: male }
  sentences:
    - id: s-5315-00
      speaker: Visitor
      english: How long does it take before a bonsai like this is considered finished?
      korean: 이런 분재는 완성됐다고 하기까지 얼마나 걸리나요?
    - id: s-5315-01
      speaker: Mr. Yoon
      english: Strictly speaking, never, but this one should come into its own in forty years.
      korean: 엄밀히 말하면 완성은 없지만, 이 나무는 40년 뒤면 진가를 드러낼 거예요.
      notes:
        - phrase: come into its own
          meaning: 진가를 드러내다
          explanation: 때가 무르익어 본래의 장점이 나타난다는 뜻이에요.
    - id: s-5315-02
      speaker: Visitor
      english: Forgive me for being blunt, but doesn't it bother you that you won't see it?
      korean: 직설적이라 죄송하지만, 그 모습을 못 보신다는 게 속상하지 않으세요?
      notes:
        - phrase: blunt
          meaning: 직설적인
          explanation: 원래 날이 무디다는 뜻인데, 말에 쓰면 돌려 말하지 않는다는 뜻이에요.
    - id: s-5315-03
      speaker: Mr. Yoon
      english: The man who started that pine by the gate never saw it either.
      korean: 대문 옆 저 소나무를 처음 키운 분도 지금 모습은 못 봤어요.
    - id: s-5315-04
      speaker: Mr. Yoon
      english: I think of myself less as an owner than as a temporary caretaker.
      korean: 저는 제가 주인이라기보다 잠시 맡은 사람이라고 생각해요.
    - id: s-5315-05
      speaker: Visitor
      english: I'm so used to instant results that I doubt I'd have the patience.
      spoken: I'm so yoost to instant results that I doubt I'd have the patience.
      korean: 저는 바로 결과가 나오는 데 익숙해서 그런 인내심이 있을지 모르겠어요.
    - id: s-5315-06
      speaker: Mr. Yoon
      english: You've got it backward. The patience comes from doing it.
      korean: 거꾸로 알고 계시네요. 인내심은 하다 보면 생기는 거예요.
      notes:
        - phrase: got it backward
          meaning: 거꾸로 알고 있다
          explanation: 원인과 결과나 순서를 뒤집어 이해했다고 짚어 줄 때 써요.
    - id: s-5315-07
      speaker: Visitor
      english: What would you recommend for someone who's bound to make mistakes?
      korean: 실수할 게 뻔한 사람한테는 뭘 추천하시겠어요?
    - id: s-5315-08
      speaker: Mr. Yoon
      english: Take this little elm, which is very forgiving, and bring it back in spring.
      korean: 웬만해선 안 죽는 이 작은 느릅나무를 가져갔다가 봄에 다시 들고 오세요.
      notes:
        - phrase: forgiving
          meaning: 실수해도 잘 견디는
          explanation: 식물, 재료, 도구가 초보자의 실수를 잘 받아 준다는 뜻으로도 써요.

- id: d-5316
  level: B2
  topic: Hobbies
  title: Keeping the owl a secret
  voices: { Perrin: male, Maude: female }
  sentences:
    - id: s-5316-00
      speaker: Perrin
      english: I heard you spotted a snowy owl, and I was hoping you'd tell me where.
      korean: 흰올빼미를 보셨다고 들었는데, 어디인지 알려 주셨으면 해서요.
      notes:
        - phrase: spotted
          meaning: 발견했다
          explanation: 눈에 잘 안 띄는 것을 알아봤을 때 써요.
    - id: s-5316-01
      speaker: Maude
      english: It's nothing personal, but I'm keeping the location under wraps.
      korean: 개인적인 감정은 없지만 장소는 비밀로 하고 있어요.
      notes:
        - phrase: under wraps
          meaning: 비밀로
          explanation: 덮개를 씌워 두듯 공개하지 않는다는 뜻으로, keep과 잘 어울려요.
    - id: s-5316-02
      speaker: Perrin
      english: Isn't sharing sightings supposed to be what birding is all about?
      korean: 본 걸 공유하는 게 탐조의 본질 아닌가요?
    - id: s-5316-03
      speaker: Maude
      english: The last time I posted one, sixty photographers turned up within hours.
      korean: 지난번에 올렸더니 몇 시간 만에 사진가 예순 명이 몰려왔어요.
    - id: s-5316-04
      speaker: Maude
      english: Some of them kept scaring it on purpose to get a shot of it flying.
      korean: 몇몇은 나는 장면을 찍으려고 일부러 계속 겁을 줬고요.
    - id: s-5316-05
      speaker: Perrin
      english: That's appalling, but it seems harsh to punish everyone for a few bad apples.
      korean: 끔찍하네요. 그래도 몇몇 미꾸라지 때문에 모두가 피해를 보는 건 가혹한 것 같아요.
      notes:
        - phrase: a few bad apples
          meaning: 물을 흐리는 소수
          explanation: 썩은 사과 하나가 통 전체를 망친다는 속담에서 나왔어요.
    - id: s-5316-06
      speaker: Maude
      english: Perhaps it is, but the bird is exhausted, and it has to come first.
      korean: 그럴지도 모르죠. 하지만 새가 지쳐 있고, 새가 우선이어야 해요.
    - id: s-5316-07
      speaker: Perrin
      english: So there's no way I can talk you into making an exception?
      korean: 그럼 예외로 해 달라고 설득할 방법은 없는 건가요?
    - id: s-5316-08
      speaker: Maude
      english: I'm afraid not. I haven't even told my own sister.
      korean: 죄송하지만 없어요. 친언니한테도 말 안 했어요.

- id: d-5317
  level: B2
  topic: Hobbies
  title: Five minutes without a laugh
  voices: { Rafi: male, Collette: female }
  sentences:
    - id: s-5317-00
      speaker: Rafi
      english: I completely bombed up there, and I could hear the ice machine the whole time.
      korean: 무대에서 완전히 망했어. 내내 제빙기 소리가 들리더라.
      notes:
        - phrase: bombed
          meaning: 완전히 망했다
          explanation: 미국 구어에서 공연이나 시험을 크게 망쳤을 때 써요.
    - id: s-5317-01
      speaker: Collette
      english: Congratulations, it's a rite of passage for anyone who tries stand-up.
      korean: 축하해. 스탠드업 코미디 하는 사람이면 다 겪는 통과 의례야.
      notes:
        - phrase: a rite of passage
          meaning: 통과 의례
          explanation: 어떤 세계에 들어서면 누구나 한 번은 겪는 일을 말해요.
    - id: s-5317-02
      speaker: Rafi
      english: What baffles me is that the same jokes had my coworkers in stitches.
      korean: 이해가 안 되는 건 같은 농담에 회사 사람들은 배꼽을 잡았다는 거야.
      notes:
        - phrase: in stitches
          meaning: 배꼽을 잡고 웃는
          explanation: 옆구리가 결릴 만큼 웃는다는 데서 나온 표현이에요.
    - id: s-5317-03
      speaker: Collette
      english: Your coworkers already know you, whereas these people needed a reason to care.
      korean: 회사 사람들은 널 이미 알지만, 여기 사람들은 관심 가질 이유가 필요했지.
    - id: s-5317-04
      speaker: Collette
      english: You also rushed every punch line as if you were apologizing for it.
      korean: 그리고 웃음 포인트마다 사과라도 하듯이 서둘러 넘어갔어.
      notes:
        - phrase: punch line
          meaning: 농담의 결정적 한마디
          explanation: 웃음이 터지도록 맨 끝에 놓는 대목이에요.
    - id: s-5317-05
      speaker: Rafi
      english: The only laugh I got was when I admitted it was going badly.
      korean: 유일하게 웃긴 게 지금 망하고 있다고 인정했을 때였어.
    - id: s-5317-06
      speaker: Collette
      english: That was the one moment you sounded like yourself, so build on that.
      korean: 그때가 유일하게 너다웠던 순간이야. 그러니까 그걸 살려 봐.
    - id: s-5317-07
      speaker: Rafi
      english: I'd better put my name down for next week before I talk myself out of it.
      korean: 마음 약해져서 그만두기 전에 다음 주 명단에 이름을 올려야겠다.

- id: d-5318
  level: B2
  topic: Hobbies
  title: Happily bad at it
  voices: { Corey: male, Mirae: female }
  sentences:
    - id: s-5318-00
      speaker: Corey
      english: Doesn't it frustrate you that you've played tennis for ten years without really improving?
      korean: 테니스를 10년 쳤는데 별로 안 느는 게 답답하지 않아?
    - id: s-5318-01
      speaker: Mirae
      english: Oddly enough, it's the only part of my life where nothing is at stake.
      korean: 희한하게도 내 삶에서 아무것도 걸려 있지 않은 건 이것뿐이야.
      notes:
        - phrase: at stake
          meaning: (성패가) 걸려 있는
          explanation: 잘못되면 잃을 것이 있다는 뜻으로, stake는 내기에 건 돈이에요.
    - id: s-5318-02
      speaker: Mirae
      english: I have to be excellent in the operating room, so being mediocre is a luxury.
      korean: 수술실에선 완벽해야 하니까 그저 그런 실력으로 있는 게 호사야.
      notes:
        - phrase: mediocre
          meaning: 그저 그런
          explanation: 평범해서 아쉽다는 느낌의 말이에요. '미디오커'로 읽어요.
    - id: s-5318-03
      speaker: Corey
      english: In that case, I'll keep my advice about your backhand to myself.
      korean: 그렇다면 네 백핸드에 대한 조언은 넣어 둘게.

- id: d-5319
  level: B2
  topic: Hobbies
  title: The players ignore the plot
  voices: { Gwyn: female, Tucker: male, Idris: male-2 }
  sentences:
    - id: s-5319-00
      speaker: Gwyn
      english: I spent three weekends designing that castle, and you two want to open a bakery?
      korean: 그 성을 설계하느라 주말을 세 번이나 썼는데 너희 둘은 빵집을 열겠다고?
    - id: s-5319-01
      speaker: Tucker
      english: You did say that in this game, our characters could do whatever they wanted.
      korean: 이 게임에선 우리 캐릭터가 뭐든 해도 된다고 네가 그랬잖아.
    - id: s-5319-02
      speaker: Gwyn
      english: I did, but I was counting on you to take an interest in the dragon.
      korean: 그랬지. 그래도 용한테 관심을 가져 줄 거라고 믿고 있었어.
      notes:
        - phrase: counting on
          meaning: ~를 믿고 있는
          explanation: 상대가 해 줄 거라 기대하고 계획을 세웠다는 뜻이에요.
    - id: s-5319-03
      speaker: Idris
      english: We've been fighting monsters for months, and frankly, it's getting a little old.
      korean: 몇 달째 괴물하고만 싸워서 솔직히 좀 식상해지고 있어.
      notes:
        - phrase: getting a little old
          meaning: 좀 식상해지는
          explanation: 농담이나 일이 되풀이돼 재미가 없어질 때 get old를 써요.
    - id: s-5319-04
      speaker: Gwyn
      english: I wish you'd mentioned that before I painted forty tiny skeletons.
      korean: 내가 조그만 해골 마흔 개를 색칠하기 전에 말해 줬으면 좋았잖아.
    - id: s-5319-05
      speaker: Tucker
      english: The best sessions have always been the ones where you had to wing it.
      korean: 제일 재밌었던 날은 늘 네가 즉흥으로 해야 했던 날이었어.
      notes:
        - phrase: wing it
          meaning: 즉흥으로 하다
          explanation: 준비 없이 그때그때 해 나간다는 뜻으로, 발표나 면접에도 써요.
    - id: s-5319-06
      speaker: Gwyn
      english: Give me a second. All right, your first customer is unusually thin and pale.
      korean: 잠깐만. 좋아, 첫 손님이 유난히 마르고 창백해.
    - id: s-5319-07
      speaker: Idris
      english: He wouldn't happen to have thirty-nine friends waiting outside, would he?
      korean: 혹시 그 손님, 밖에 친구 서른아홉 명이 기다리고 있는 건 아니지?

- id: d-5320
  level: B2
  topic: Hobbies
  title: A blind tasting
  voices: { Sabine: female, Emmanuel: male }
  sentences:
    - id: s-5320-00
      speaker: Sabine
      english: Before I reveal the labels, which of the three wines did you rate highest?
      korean: 라벨을 공개하기 전에, 와인 세 가지 중에 어느 걸 제일 높게 쳤어요?
    - id: s-5320-01
      speaker: Emmanuel
      english: The second one, hands down. It has a depth that you simply can't fake.
      korean: 단연 두 번째요. 흉내 낼 수 없는 깊이가 있거든요.
      notes:
        - phrase: hands down
          meaning: 단연코
          explanation: 비교할 것도 없이 확실한 1등을 말할 때 써요.
    - id: s-5320-02
      speaker: Sabine
      english: That happens to be the nine-dollar bottle from the corner store.
      korean: 그게 마침 동네 가게에서 산 9달러짜리예요.
    - id: s-5320-03
      speaker: Emmanuel
      english: Please don't tell me the one I called watery is the one I brought.
      korean: 설마 제가 밍밍하다고 한 게 제가 가져온 와인은 아니겠죠.
    - id: s-5320-04
      speaker: Sabine
      english: It is, which just goes to show how much we taste with our eyes.
      korean: 맞아요. 우리가 얼마나 눈으로 맛을 보는지 잘 보여 주죠.
      notes:
        - phrase: goes to show
          meaning: ~임을 잘 보여 주다
          explanation: 방금 일어난 일에서 교훈을 끌어낼 때 써요.
    - id: s-5320-05
      speaker: Emmanuel
      english: It makes me wonder whether I've been fooling myself for the past five years.
      korean: 지난 5년 동안 제가 착각 속에 살았나 싶어지네요.
    - id: s-5320-06
      speaker: Sabine
      english: I wouldn't go that far, since you identified all three grapes correctly.
      korean: 그렇게까지 말할 건 아니에요. 포도 품종은 셋 다 맞히셨잖아요.
      notes:
        - phrase: I wouldn't go that far
          meaning: 그 정도까지는 아니에요
          explanation: 상대의 말이 지나치다고 부드럽게 반대할 때 써요.
    - id: s-5320-07
      speaker: Sabine
      english: All you've learned is that what you enjoy and what's expensive aren't the same.
      korean: 좋아하는 것과 비싼 것이 같지 않다는 걸 알게 된 것뿐이에요.
    - id: s-5320-08
      speaker: Emmanuel
      english: Then let's cover the labels every month, and I'll host the next one.
      korean: 그럼 매달 라벨을 가리고 하죠. 다음 모임은 제가 열게요.

- id: d-5321
  level: B2
  topic: Hobbies
  title: The flaw only I can see
  voices: { Lamont: male, Edie: female }
  sentences:
    - id: s-5321-00
      speaker: Edie
      english: I can't get over the fact that you built this table from scratch.
      korean: 이 식탁을 처음부터 직접 만들었다니 아직도 놀라워.
      notes:
        - phrase: from scratch
          meaning: 맨 처음부터
          explanation: 반제품이나 키트 없이 원재료부터 만들었다는 뜻이에요.
    - id: s-5321-01
      speaker: Lamont
      english: Thanks, but if you crawl underneath, you'll see one joint is slightly off.
      korean: 고마워. 근데 밑에 기어들어 가 보면 이음매 하나가 살짝 어긋나 있어.
    - id: s-5321-02
      speaker: Edie
      english: You really are your own worst critic. Try just accepting the compliment.
      korean: 넌 정말 너한테 제일 가혹하다. 그냥 칭찬을 받아들여 봐.
      notes:
        - phrase: your own worst critic
          meaning: 자신에게 가장 엄한 사람
          explanation: 남들은 못 보는 흠까지 스스로 찾아내는 사람에게 써요.
    - id: s-5321-03
      speaker: Lamont
      english: You're right. It took me all winter, and I'm proud of it.
      korean: 네 말이 맞아. 겨우내 걸렸고, 뿌듯해.

- id: d-5322
  level: B2
  topic: Hobbies
  title: Almost sure about the mushrooms
  voices: { Niko: male, Guide: female }
  sentences:
    - id: s-5322-00
      speaker: Niko
      english: My app is ninety percent sure these mushrooms are edible, which seems good enough.
      korean: 앱에서 이 버섯이 식용일 확률이 90퍼센트라는데, 그 정도면 된 것 같아요.
    - id: s-5322-01
      speaker: Guide
      english: Would you board a plane that had a ninety percent chance of landing?
      korean: 착륙할 확률이 90퍼센트인 비행기를 타시겠어요?
    - id: s-5322-02
      speaker: Guide
      english: That species has a poisonous look-alike that fools even experienced foragers.
      korean: 그 종은 노련한 채집꾼도 속는 닮은꼴 독버섯이 있어요.
      notes:
        - phrase: look-alike
          meaning: 꼭 닮은 것
          explanation: 사물에도, 유명인을 닮은 사람에게도 쓰는 명사예요.
    - id: s-5322-03
      speaker: Niko
      english: Point taken. I'll settle for a photo and leave them where they are.
      korean: 알겠습니다. 사진으로 만족하고 그 자리에 둘게요.
      notes:
        - phrase: settle for
          meaning: 아쉬운 대로 ~에 만족하다
          explanation: 원하던 것보다 못한 것을 받아들일 때 써요.

- id: d-5323
  level: B2
  topic: Hobbies
  title: The book was better
  voices: { Anselm: male, Rhea: female }
  sentences:
    - id: s-5323-00
      speaker: Rhea
      english: You sighed so often during that movie that the man behind us changed seats.
      korean: 너 영화 내내 한숨을 하도 쉬어서 뒷사람이 자리를 옮겼어.
    - id: s-5323-01
      speaker: Anselm
      english: They butchered my favorite novel, and they didn't even keep the ending.
      korean: 내가 제일 좋아하는 소설을 난도질했잖아. 결말조차 안 살리고.
      notes:
        - phrase: butchered
          meaning: 엉망으로 망쳤다
          explanation: 고기를 토막 낸다는 뜻에서 나와 노래나 원작, 발음을 망쳤을 때 써요.
    - id: s-5323-02
      speaker: Rhea
      english: Speaking as someone who hasn't read it, I thought it held together beautifully.
      korean: 안 읽은 사람 입장에서 말하자면 짜임새가 아주 좋던데.
    - id: s-5323-03
      speaker: Anselm
      english: But they cut the sister, and without her, his decision comes out of nowhere.
      korean: 근데 여동생을 뺐잖아. 그 인물이 없으면 주인공의 결정이 뜬금없어.
      notes:
        - phrase: out of nowhere
          meaning: 뜬금없이
          explanation: 아무 조짐이나 맥락 없이 갑자기 나타난다는 뜻이에요.
    - id: s-5323-04
      speaker: Rhea
      english: It didn't to me, because you could see it building in his face.
      korean: 난 안 그랬어. 표정에 그 마음이 쌓여 가는 게 보였거든.
    - id: s-5323-05
      speaker: Rhea
      english: Could any two-hour film have lived up to the one in your head?
      korean: 어떤 두 시간짜리 영화가 네 머릿속 영화만큼 좋을 수 있었겠어?
      notes:
        - phrase: lived up to
          meaning: (기대에) 부응했다
          explanation: 기대, 명성, 기준에 걸맞은 수준이라는 뜻이에요.
    - id: s-5323-06
      speaker: Anselm
      english: Probably not, and I'll grant you that the train scene was just as I'd pictured it.
      korean: 아마 없겠지. 기차 장면이 내가 상상한 그대로였다는 건 인정할게.
    - id: s-5323-07
      speaker: Rhea
      english: Lend me the book, and we'll pick up this argument when I've finished.
      korean: 책 빌려줘. 다 읽고 나서 이 논쟁을 이어 가자.

- id: d-5324
  level: B2
  topic: Hobbies
  title: Saying yes in improv class
  voices: { Coach: male, Beatrix: female }
  sentences:
    - id: s-5324-00
      speaker: Coach
      english: Your partner said you were on a submarine, and you told him you weren't.
      korean: 상대가 여기는 잠수함이라고 했는데 아니라고 하셨죠.
    - id: s-5324-01
      speaker: Beatrix
      english: I'm a lawyer, so poking holes in people's stories is second nature to me.
      korean: 제가 변호사라 남의 이야기에서 허점 찾는 게 몸에 배었어요.
      notes:
        - phrase: second nature
          meaning: 몸에 밴 습성
          explanation: 오래 해서 타고난 것처럼 저절로 나오는 행동을 말해요.
    - id: s-5324-02
      speaker: Coach
      english: In improv, the moment you shoot down an idea, the scene has nowhere to go.
      korean: 즉흥극에서는 아이디어를 쳐내는 순간 장면이 갈 데가 없어져요.
      notes:
        - phrase: shoot down
          meaning: 단칼에 물리치다
          explanation: 비행기를 격추하듯 제안을 바로 거절한다는 뜻이에요.
    - id: s-5324-03
      speaker: Beatrix
      english: But I'd prepared something much funnier, and it was set in a bank.
      korean: 그런데 훨씬 웃긴 걸 준비해 뒀거든요. 배경이 은행이었고요.
    - id: s-5324-04
      speaker: Coach
      english: That's the trouble. While you were planning, you weren't listening to him.
      korean: 그게 문제예요. 계획하는 동안엔 상대 말을 안 듣고 있었잖아요.
    - id: s-5324-05
      speaker: Beatrix
      english: The thought of walking out there with nothing up my sleeve terrifies me.
      korean: 숨겨 둔 카드 하나 없이 저기 나간다고 생각하면 너무 무서워요.
      notes:
        - phrase: up my sleeve
          meaning: 몰래 준비해 둔
          explanation: 마술사가 소매에 카드를 숨기는 데서 나온 말이에요.
    - id: s-5324-06
      speaker: Coach
      english: You don't have to be clever. Just accept what he gives you and add one detail.
      korean: 기발할 필요 없어요. 상대가 준 걸 받고 하나만 덧붙이세요.
    - id: s-5324-07
      speaker: Beatrix
      english: All right. Captain, I don't mean to alarm you, but my socks are getting wet.
      korean: 알겠어요. 함장님, 놀라게 해 드리려는 건 아닌데 제 양말이 젖고 있습니다.
    - id: s-5324-08
      speaker: Coach
      english: Now we have a scene, so let's take it from there.
      korean: 이제 장면이 생겼네요. 거기서부터 이어 가 보죠.

- id: d-5325
  level: B2
  topic: Hobbies
  title: Not a real fan?
  voices: { Dirk: male, Yumi: female }
  sentences:
    - id: s-5325-00
      speaker: Dirk
      english: Half of these people only discovered the band after that one song went viral.
      korean: 여기 있는 사람 절반은 그 노래 하나가 뜨고 나서야 이 밴드를 알았어.
      notes:
        - phrase: went viral
          meaning: 온라인에서 확 퍼졌다
          explanation: 바이러스처럼 번진다는 뜻으로, 광고라는 느낌은 없어요.
    - id: s-5325-01
      speaker: Yumi
      english: You spent a decade complaining that they were underrated, and now you resent the crowd?
      korean: 10년 동안 저평가됐다고 불평하더니 이제는 사람 많은 게 못마땅해?
      notes:
        - phrase: underrated
          meaning: 저평가된
          explanation: 실력만큼 인정받지 못한다는 뜻이에요. 반대는 overrated예요.
    - id: s-5325-02
      speaker: Dirk
      english: I know it's irrational, but it used to feel like they belonged to me.
      spoken: I know it's irrational, but it yoost to feel like they belonged to me.
      korean: 말이 안 되는 건 아는데, 전에는 나만의 밴드 같았거든.
    - id: s-5325-03
      speaker: Yumi
      english: That girl in front is hearing them live for the first time, so let her enjoy it.
      spoken: That girl in front is hearing them lighve for the first time, so let her enjoy it.
      korean: 앞에 저 애는 라이브를 처음 듣는 거야. 그러니까 즐기게 놔둬.

- id: d-5326
  level: B2
  topic: Hobbies
  title: Weeds or wildflowers?
  voices: { Mrs. Bell: female, Joaquin: male }
  sentences:
    - id: s-5326-00
      speaker: Mrs. Bell
      english: Several members of the garden have complained that your plot is becoming an eyesore.
      korean: 텃밭 회원 몇 분이 그쪽 구역이 보기 흉해지고 있다고 항의했어요.
      notes:
        - phrase: an eyesore
          meaning: 눈에 거슬리는 것
          explanation: 주변 경관을 해치는 건물이나 장소를 가리켜요.
    - id: s-5326-01
      speaker: Joaquin
      english: I realize it looks neglected, but I've let it go wild on purpose.
      korean: 방치한 것처럼 보이는 건 알지만 일부러 자연 그대로 둔 거예요.
    - id: s-5326-02
      speaker: Joaquin
      english: Those flowers attract the bees that pollinate everyone else's squash.
      korean: 저 꽃들이 다른 분들 호박을 수분해 주는 벌을 불러와요.
    - id: s-5326-03
      speaker: Mrs. Bell
      english: That's all well and good, but the seeds don't stay on your side of the path.
      korean: 그건 다 좋은데, 씨앗이 그쪽 구역에만 머물지는 않잖아요.
      notes:
        - phrase: all well and good
          meaning: 다 좋긴 한데
          explanation: 일단 인정한 뒤 but으로 문제를 꺼낼 때 써요.
    - id: s-5326-04
      speaker: Mrs. Bell
      english: Mr. Lim is eighty-four, and he spent all Saturday pulling up your wildflowers.
      korean: 임 선생님은 여든넷이신데 토요일 내내 그 들꽃을 뽑으셨어요.
    - id: s-5326-05
      speaker: Joaquin
      english: That hadn't occurred to me, and I certainly never meant to make work for him.
      korean: 그 생각은 못 했네요. 그분께 일거리를 드릴 생각은 전혀 없었어요.
      notes:
        - phrase: hadn't occurred to me
          meaning: 미처 생각하지 못했다
          explanation: 생각이 주어가 되어 나에게 떠오른다고 표현해요.
    - id: s-5326-06
      speaker: Joaquin
      english: Suppose I cut them back before they go to seed and weed his plot myself?
      korean: 씨가 맺히기 전에 잘라 내고 그분 밭 잡초는 제가 뽑으면 어떨까요?
    - id: s-5326-07
      speaker: Mrs. Bell
      english: Add a sign explaining what it's for, and I'll back you up at the meeting.
      korean: 용도를 설명하는 팻말도 세우세요. 그럼 회의에서 제가 편들어 드릴게요.

- id: d-5327
  level: B2
  topic: Hobbies
  title: A closet of abandoned hobbies
  voices: { Philippa: female, Sanjay: male }
  sentences:
    - id: s-5327-00
      speaker: Philippa
      english: This closet is a graveyard of hobbies I was obsessed with for three months.
      korean: 이 벽장은 내가 석 달씩 빠졌던 취미들의 무덤이야.
    - id: s-5327-01
      speaker: Sanjay
      english: Has it occurred to you that being a beginner might be your actual hobby?
      korean: 초보가 되는 것 자체가 네 진짜 취미일지 모른다는 생각은 안 해 봤어?
    - id: s-5327-02
      speaker: Philippa
      english: That's a generous way of saying that I dabble in everything and master nothing.
      korean: 이것저것 건드리기만 하고 제대로 하는 건 없다는 말을 참 좋게 해 주네.
      notes:
        - phrase: dabble in
          meaning: ~을 조금 해 보다
          explanation: 물장난하듯 깊이 들어가지 않고 가볍게 손댄다는 뜻이에요.
    - id: s-5327-03
      speaker: Sanjay
      english: Maybe, but you can hold a conversation with practically anyone you meet.
      korean: 그럴지도. 그래도 넌 만나는 거의 누구하고도 대화가 되잖아.

- id: d-5328
  level: B2
  topic: Hobbies
  title: The model railroad club is aging
  voices: { Chester: male, Dalia: female }
  sentences:
    - id: s-5328-00
      speaker: Chester
      english: We're down to nine members, and at sixty-eight, I'm considered one of the youngsters.
      korean: 회원이 아홉 명으로 줄었고, 예순여덟인 제가 젊은 축에 들어요.
      notes:
        - phrase: down to
          meaning: ~까지 줄어든
          explanation: 원래 많았는데 이제 그만큼만 남았다는 뜻이에요.
    - id: s-5328-01
      speaker: Chester
      english: I suppose young people just don't have the attention span for model trains.
      korean: 요즘 젊은 사람들은 모형 기차를 할 집중력이 없나 봐요.
    - id: s-5328-02
      speaker: Dalia
      english: I'm not convinced that's it, given that we meet on Tuesdays at ten in the morning.
      korean: 그게 이유 같진 않아요. 모임이 화요일 오전 열 시인 걸 생각하면요.
      notes:
        - phrase: given that
          meaning: ~임을 고려하면
          explanation: 판단의 근거가 되는 사실을 덧붙일 때 써요.
    - id: s-5328-03
      speaker: Dalia
      english: And when a teenager did wander in, he was told not to touch anything.
      korean: 그리고 정작 학생 하나가 들어왔을 땐 아무것도 만지지 말라는 말만 들었고요.
    - id: s-5328-04
      speaker: Chester
      english: Some of those buildings took me years, so I may have been overly protective.
      korean: 저 건물 중엔 몇 년 걸린 것도 있어서 제가 지나치게 감쌌는지도 모르겠네요.
    - id: s-5328-05
      speaker: Dalia
      english: If nobody's allowed to touch it, it'll all end up in a dumpster someday.
      korean: 아무도 못 만지게 하면 언젠가 전부 쓰레기통에 들어가게 될 거예요.
    - id: s-5328-06
      speaker: Chester
      english: That's a bitter pill to swallow, but I can't say you're wrong.
      korean: 받아들이기 쓰라리지만 틀렸다고는 못 하겠네요.
      notes:
        - phrase: a bitter pill to swallow
          meaning: 받아들이기 힘든 사실
          explanation: 쓰지만 삼켜야 하는 약에 빗댄 표현이에요.
    - id: s-5328-07
      speaker: Dalia
      english: Let's open on one Saturday a month and give newcomers a corner to build.
      korean: 한 달에 한 번 토요일에 문을 열고 새로 온 사람들한테 직접 꾸밀 자리를 한쪽 내줍시다.
    - id: s-5328-08
      speaker: Chester
      english: They can have the empty stretch beyond the tunnel, and I'll supply the track.
      korean: 터널 너머 빈 구간을 내주죠. 선로는 제가 대고요.

- id: d-5329
  level: B2
  topic: Hobbies
  title: A costume due by morning
  voices: { Wren: female, Hollis: male }
  sentences:
    - id: s-5329-00
      speaker: Wren
      english: The convention opens in nine hours, and my armor is still held together with tape.
      korean: 행사가 아홉 시간 뒤에 시작인데 내 갑옷은 아직 테이프로 붙여 놓은 상태야.
    - id: s-5329-01
      speaker: Hollis
      english: Is it possible you bit off more than you could chew with the moving wings?
      korean: 움직이는 날개는 좀 무리하게 욕심낸 거 아닐까?
      notes:
        - phrase: more than you could chew
          meaning: 감당할 수 있는 것 이상
          explanation: bite off와 한 덩어리로 쓰고, 씹지도 못할 만큼 베어 물었다는 뜻이에요.
    - id: s-5329-02
      speaker: Wren
      english: Obviously, but I've come too far to show up without them.
      korean: 당연하지. 근데 날개 없이 가기엔 너무 멀리 왔어.
    - id: s-5329-03
      speaker: Hollis
      english: Then hand me the glue gun, because it looks like we're pulling an all-nighter.
      korean: 그럼 글루건 이리 줘. 우리 밤새우게 생겼으니까.
      notes:
        - phrase: pulling an all-nighter
          meaning: 밤을 새우는
          explanation: 마감이나 시험 때문에 밤새 작업할 때 써요.

- id: d-5330
  level: B2
  topic: Hobbies
  title: Second place at the chili contest
  voices: { Roscoe: male, Imelda: female }
  sentences:
    - id: s-5330-00
      speaker: Roscoe
      english: I don't want to sound like a sore loser, but your chili didn't even have meat.
      korean: 지고 나서 딴소리하는 것 같긴 싫지만, 그쪽 칠리엔 고기도 없었잖아요.
      notes:
        - phrase: a sore loser
          meaning: 패배를 인정 못 하는 사람
          explanation: 지고 나서 불평하거나 핑계를 대는 사람을 말해요.
    - id: s-5330-01
      speaker: Imelda
      english: There's nothing in the rules against it, and the judges went back for seconds.
      korean: 규정에 안 된다는 말은 없어요. 심사위원들은 한 그릇씩 더 먹었고요.
      notes:
        - phrase: seconds
          meaning: 한 그릇 더
          explanation: 음식 얘기에서 복수형 seconds는 두 번째로 담는 몫이에요.
    - id: s-5330-02
      speaker: Roscoe
      english: I've won six years running with a recipe I've never changed.
      korean: 저는 한 번도 안 바꾼 레시피로 6년 연속 우승했어요.
    - id: s-5330-03
      speaker: Imelda
      english: With respect, that might be why they were ready for something different.
      korean: 실례지만 그래서 다들 색다른 걸 원했는지도 몰라요.
    - id: s-5330-04
      speaker: Roscoe
      english: I suppose I have been resting on my laurels. What was that smoky flavor?
      korean: 제가 그동안 안주하긴 했나 보네요. 그 훈제 향은 뭐였어요?
      notes:
        - phrase: resting on my laurels
          meaning: 지난 성공에 안주하는
          explanation: laurels는 승자의 월계관이에요. 더 노력하지 않는다는 비판이 담겨요.
    - id: s-5330-05
      speaker: Imelda
      english: I'm not about to give that away to my closest rival.
      korean: 그걸 제일 강력한 경쟁자한테 알려 드릴 생각은 없어요.
      notes:
        - phrase: not about to
          meaning: ~할 생각이 전혀 없는
          explanation: about to의 부정은 '막 하려던 게 아니다'보다 단호한 거절로 자주 쓰여요.
    - id: s-5330-06
      speaker: Roscoe
      english: Then I'll buy a bowl and figure it out for myself before next year.
      korean: 그럼 한 그릇 사서 내년 전까지 제가 직접 알아내죠.

- id: d-5331
  level: B2
  topic: Hobbies
  title: A quilt made of old shirts
  voices: { Lucille: female, Benedict: male }
  sentences:
    - id: s-5331-00
      speaker: Benedict
      english: I've had my late wife's shirts for a year, but I can't bring myself to cut them.
      korean: 세상 떠난 아내 셔츠를 1년째 갖고 있는데 차마 자르질 못하겠어요.
      notes:
        - phrase: can't bring myself to
          meaning: 차마 ~하지 못하다
          explanation: 능력이 아니라 마음이 따라 주지 않아 못 할 때 써요.
    - id: s-5331-01
      speaker: Lucille
      english: A lot of people join this quilting group with a bag just like that one.
      korean: 꼭 그런 가방을 들고 이 퀼트 모임에 오시는 분이 많아요.
    - id: s-5331-02
      speaker: Benedict
      english: I've never sewn so much as a button, and I'd hate to ruin them.
      korean: 단추 하나 달아 본 적이 없어서 망칠까 봐 겁나요.
      notes:
        - phrase: so much as
          meaning: ~조차
          explanation: 부정문에서 가장 작은 예를 들어 강조하는 말로, even과 비슷해요.
    - id: s-5331-03
      speaker: Lucille
      english: Then we'll have you practice on scraps until your seams are straight.
      korean: 그럼 솔기가 반듯해질 때까지 자투리 천으로 연습하시면 돼요.
    - id: s-5331-04
      speaker: Benedict
      english: Is it silly to worry that the colors won't go together?
      korean: 색이 서로 안 어울릴까 걱정하는 건 우스운가요?
      notes:
        - phrase: go together
          meaning: 서로 어울리다
          explanation: 색, 옷, 음식의 조합이 잘 맞을 때 써요.
    - id: s-5331-05
      speaker: Lucille
      english: One person chose every one of them, so you'll find that they do.
      korean: 한 사람이 전부 고른 옷이니까 어울린다는 걸 아시게 될 거예요.
    - id: s-5331-06
      speaker: Benedict
      english: I'd like to leave the pocket on this one, since she kept her glasses there.
      korean: 이건 주머니를 남기고 싶어요. 아내가 안경을 넣어 두던 데라서요.
    - id: s-5331-07
      speaker: Lucille
      english: We'll put that one in the center, and we'll cut it last.
      korean: 그건 한가운데에 넣고, 맨 마지막에 자르기로 해요.

- id: d-5332
  level: B2
  topic: Hobbies
  title: A game that feels like a job
  voices: { Kaito: male, Renny: female }
  sentences:
    - id: s-5332-00
      speaker: Kaito
      english: I can't stay long. I have to log in before midnight or lose my streak.
      korean: 오래는 못 있어. 자정 전에 접속 안 하면 연속 기록이 끊기거든.
      notes:
        - phrase: streak
          meaning: 연속 기록
          explanation: 매일 출석이나 연승처럼 끊기지 않고 이어진 기록을 말해요.
    - id: s-5332-01
      speaker: Renny
      english: You just described your favorite game the way most people describe a night shift.
      korean: 너 방금 제일 좋아하는 게임을 남들이 야간 근무 말하듯 얘기했어.
    - id: s-5332-02
      speaker: Kaito
      english: The daily tasks are a grind, but I've put two thousand hours into that character.
      korean: 일일 과제는 지겨운 반복인데, 그 캐릭터에 2천 시간을 쏟았단 말이야.
      notes:
        - phrase: a grind
          meaning: 지겨운 반복 작업
          explanation: 맷돌을 갈듯 단조롭고 고된 일을 말해요. 직장 일에도 써요.
    - id: s-5332-03
      speaker: Renny
      english: Those hours are gone either way, so when did you last actually have fun?
      korean: 그 시간은 어차피 지나간 거야. 마지막으로 진짜 재밌었던 게 언제야?
    - id: s-5332-04
      speaker: Kaito
      english: Probably back in the spring, before the people I played with drifted away.
      korean: 아마 봄쯤, 같이 하던 사람들이 하나둘 떠나기 전에.
    - id: s-5332-05
      speaker: Renny
      english: It sounds as though it's them you miss, rather than the game itself.
      korean: 게임 자체보다 그 사람들이 그리운 것처럼 들리는데.
    - id: s-5332-06
      speaker: Kaito
      english: You may have hit the nail on the head, annoying as that is.
      korean: 얄밉지만 네가 정곡을 찌른 것 같다.
      notes:
        - phrase: the nail on the head
          meaning: 정곡
          explanation: hit과 함께 써서 못의 머리를 정확히 치듯 핵심을 짚었다는 뜻이 돼요.
    - id: s-5332-07
      speaker: Kaito
      english: Let's order another round, and I'll message a couple of them tomorrow.
      korean: 한 잔씩 더 시키자. 그중 몇 명한테는 내일 연락해 볼게.
